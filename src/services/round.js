import { bank } from '../content/bank';
import { applyAnswer, cardFor } from '../domain/answering';
import { dayStatus } from '../domain/dailyGoal';
import { drawForDay, drawForSkill } from '../domain/drawing';
import { shuffled } from '../domain/ordering';
import { readSkillsByWeakness, readStudent } from './student';

/** Starts the daily round, or with `skillId` one pass through that skill. */
export async function beginRound({ repository }, { profileId, skillId }) {
  const [weakest] = await readSkillsByWeakness(repository, profileId);
  const { xp } = await repository.profiles.get(profileId);
  return { profileId, skillId, weakestSkillId: weakest?.id, xpBefore: xp };
}

export async function loadDayStatus({ repository, clock }, profileId) {
  return dayStatus(await readStudent(repository, profileId), bank, clock.now().date);
}

/** The next showing of a question, or null when the round has none left. Nothing is stored. */
export async function drawShowing({ repository, clock, random }, round, askedIds = []) {
  const student = await readStudent(repository, round.profileId);
  const today = clock.now().date;
  const status = dayStatus(student, bank, today);
  const phase = round.skillId ? 'bonus' : status.phase;
  const draw = round.skillId ? drawForSkill : drawForDay;
  const question = bank.byId.get(draw(student, { ...round, askedIds, phase, bank, today, random }));
  if (!question) return { status, showing: null };

  const showing = {
    profileId: round.profileId,
    question,
    phase,
    choiceOrder: shuffled([...question.choices.keys()], random),
    card: cardFor(student, question.id),
  };
  return { status, showing };
}

/** Saves an answer and all that follows from it. Gives null if this showing was already answered. */
export async function recordAnswer(
  { repository, clock, haptics },
  showing,
  { chosenIndex, msTaken },
) {
  const now = clock.now();
  const outcome = await repository.transaction(async (stores) => {
    const student = await readStudent(stores, showing.profileId);
    if (cardFor(student, showing.question.id)?.timesSeen !== showing.card?.timesSeen) return null;

    const rows = applyAnswer(student, { ...showing, chosenIndex, msTaken, bank, now });
    await stores.answers.save(rows.answer);
    await stores.cards.save(rows.card);
    await stores.dayLogs.save(rows.dayLog);
    await stores.profiles.save(rows.profile);
    for (const table of ['badges', 'goals', 'deals']) {
      for (const row of rows[table]) await stores[table].save(row);
    }
    return {
      ...rows,
      status: dayStatus(await readStudent(stores, showing.profileId), bank, now.date),
    };
  });

  // A buzz is a nicety: it is neither waited for nor allowed to fail the answer.
  if (outcome) haptics.verdict(outcome.answer.correct).catch(() => {});
  return outcome;
}
