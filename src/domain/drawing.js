import { cardsInBank, skillOfCard } from './bank';
import { isDue, wasAnsweredToday, wasMissedToday } from './cards';
import { by, firstBy } from './ordering';
import { skillStandings } from './skills';
import { tierOrder } from './tiers';

export const PHASES = ['review', 'new', 'bonus'];

const boxOf = (card) => card.box;

const oldestDue = (cards, today) =>
  firstBy(
    cards.filter((card) => isDue(card, today)),
    by(({ dueDate }) => (dueDate < today ? dueDate : today), boxOf),
  )?.questionId;

const shakiestRested = (cards, today) =>
  firstBy(
    cards.filter((card) => !wasAnsweredToday(card, today)),
    by(boxOf, (card) => card.dueDate),
  )?.questionId;

// Ordered by instant: a stamp's local time goes back with travel and at the end of daylight saving.
const stalestReplay = (cards, today) =>
  firstBy(
    cards.filter((card) => !wasMissedToday(card, today)),
    by((card) => Date.parse(card.lastAnsweredAt)),
  )?.questionId;

function firstSighting({ profile, cards }, { bank, today, random }) {
  const skill = firstBy(
    skillStandings(cards, bank, today).filter(({ seen, total }) => seen < total),
    by(({ seen }) => seen),
  );
  if (!skill) return undefined;

  const seenIds = new Set(cards.map((card) => card.questionId));
  const unseen = bank.bySkill.get(skill.id).filter(({ id }) => !seenIds.has(id));
  const pool = tierOrder(profile)
    .map((tier) => unseen.filter((question) => question.tier === tier))
    .find(({ length }) => length > 0);
  return pool[Math.floor(random() * pool.length)].id;
}

/** The id of the daily round's next question in `phase`, or undefined when only today's misses are left. */
export function drawForDay(student, { phase, weakestSkillId, bank, today, random }) {
  const cards = cardsInBank(student.cards, bank);
  if (phase === 'review') return oldestDue(cards, today);
  if (phase === 'new') return firstSighting(student, { bank, today, random });

  const weakest = cards.filter((card) => skillOfCard(card, bank) === weakestSkillId);
  return (
    shakiestRested(weakest, today) ??
    firstSighting(student, { bank, today, random }) ??
    shakiestRested(cards, today) ??
    stalestReplay(cards, today)
  );
}

/** The id of the next question in one pass through a skill's seen questions, or undefined at its end. */
export function drawForSkill(student, { skillId, askedIds, bank, today }) {
  const cards = student.cards.filter(
    (card) => skillOfCard(card, bank) === skillId && !askedIds.includes(card.questionId),
  );
  return oldestDue(cards, today) ?? shakiestRested(cards, today) ?? stalestReplay(cards, today);
}
