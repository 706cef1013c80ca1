import {
  cardOf,
  cardsOf,
  day,
  DUE_TODAY,
  idsInSkill,
  MISSED_TODAY,
  repeated,
  RIGHT_TODAY,
} from '../rules/samples';
import { idsOf, never, phasesOf, startStudent } from './testStudent';

const [rightToday, missedToday, restingHigh, restingLow, due, overdue] = idsInSkill('commas');
const [otherSkill] = idsInSkill('tenses');

const CARDS = [
  cardOf(rightToday, RIGHT_TODAY),
  cardOf(missedToday, MISSED_TODAY),
  cardOf(restingHigh, { box: 4 }),
  cardOf(restingLow, { box: 2 }),
  cardOf(overdue, { box: 5, due: -2, answered: -82 }),
  ...cardsOf([due, otherSkill], DUE_TODAY),
];

// Far more answers than the skill has to offer, so the round ends by itself.
const TO_THE_END = { skillId: 'commas', answers: 20 };

test('goes once through due, other seen, then today’s right answers, all as bonus', async () => {
  const ana = await startStudent({ cards: CARDS });
  const outcomes = await ana.play(TO_THE_END);
  expect(idsOf(outcomes)).toEqual([overdue, due, restingLow, restingHigh, rightToday]);
  expect(phasesOf(outcomes)).toEqual(repeated('bonus', 5));
});

test('counts its due questions as reviews and takes them off the day’s list', async () => {
  const ana = await startStudent({ cards: CARDS });
  await ana.play(TO_THE_END);
  expect(ana.stored('DayLog')).toMatchObject([{ answered: 5, reviewsAnswered: 2, newAnswered: 0 }]);
  expect(await ana.status()).toMatchObject({ due: 1, reviewsDone: 2, progress: 0 });
});

test('pays for a replay and leaves its card where it was', async () => {
  const ana = await startStudent({ cards: [cardOf(due, DUE_TODAY)] });
  await ana.playDays([0, 0, 0], TO_THE_END);
  expect(ana.storedProfile().xp).toBe(30);
  expect(ana.stored('CardState')).toMatchObject([{ box: 2, dueDate: day(7) }]);
  expect(ana.stored('DayLog')).toMatchObject([{ answered: 3, reviewsAnswered: 1 }]);
});

test('holds its own misses back until tomorrow', async () => {
  const ana = await startStudent({ cards: CARDS });
  await ana.play({ ...TO_THE_END, knows: never });
  expect(await ana.firstShowing('commas')).toBeNull();
  expect(await ana.playDays([1], TO_THE_END)).toHaveLength(6);
});

test('has nothing to show in a skill with no seen question', async () => {
  const ana = await startStudent({ cards: CARDS });
  expect(await ana.firstShowing('parallel')).toBeNull();
});
