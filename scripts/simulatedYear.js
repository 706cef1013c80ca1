import { seededRandom } from '../dev/seededRandom';
import { playRound } from '../dev/simulatedStudent';
import { sumOf } from '../src/domain/arithmetic';
import { addDays } from '../src/domain/dates';
import { loadProgress } from '../src/services/progress';
import { addStudent, MONDAY, startTestApp } from '../test/support/testApp';

const DAYS = 365;
const HOLIDAY = { firstDay: 101, lastDay: 121 };
const USUAL_SEED = 827;

export const REFERENCE_STUDENT = { grade: 8, dailyGoal: 10, accuracy: 0.8 };

// Misses on the eve of a day off have no next round to come back in, so they are left out.
function shareOfMissesBack(rounds) {
  const cameBack = rounds.flatMap((round, day) => {
    const askedNextDay = (rounds[day + 1] ?? []).map(({ answer }) => answer.questionId);
    if (askedNextDay.length === 0) return [];
    return round
      .filter(({ answer }) => !answer.correct)
      .map(({ answer }) => askedNextDay.includes(answer.questionId));
  });
  return cameBack.filter(Boolean).length / cameBack.length;
}

const badgeDays = (rounds) =>
  Object.fromEntries(
    rounds.flatMap((round, index) =>
      round.flatMap(({ badges }) => badges).map(({ badgeId }) => [badgeId, index + 1]),
    ),
  );

const hasNothingNew = (round) => round.length > 0 && round.at(-1).dayLog.newAnswered === 0;

/** A year of one round a day through the real services, each stopped at the daily goal's tick. */
export async function simulateYear({ grade, dailyGoal, accuracy, hasHoliday, seed = USUAL_SEED }) {
  const app = await startTestApp();
  const profileId = await addStudent(app, { grade, dailyGoal });
  // Kept apart from the app's shuffling, so that editing a question's choices moves no figure.
  const luck = seededRandom(seed);
  const knows = () => luck() < accuracy;

  const rounds = [];
  for (let day = 1; day <= DAYS; day += 1) {
    app.clock.set(addDays(MONDAY, day - 1));
    const isAway = hasHoliday && day >= HOLIDAY.firstDay && day <= HOLIDAY.lastDay;
    rounds.push(isAway ? [] : await playRound(app, profileId, { knows }));
  }

  const { totals, skills } = await loadProgress(app, profileId);
  return {
    longestRound: Math.max(...rounds.map(({ length }) => length)),
    goalDays: totals.goalDays,
    daysWithNothingNew: rounds.filter(hasNothingNew).length,
    seen: sumOf(skills, 'seen'),
    mastered: sumOf(skills, 'mastered'),
    missesBackPercent: Math.round(100 * shareOfMissesBack(rounds)),
    badgeDays: badgeDays(rounds),
  };
}
