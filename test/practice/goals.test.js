import { GOAL_TYPES, suggestedGoalTarget } from '../../src/domain/goals';
import { chooseGoal } from '../../src/services/goals';
import { cardsOf, idsInSkill, MASTERED, NEARLY_MASTERED, range } from '../rules/samples';
import { startStudent } from './testStudent';

// Sixty questions, so every three are 5% of the ring.
const whoWhom = idsInSkill('who-whom');
const commas = idsInSkill('commas').slice(0, 12);

const choose = (student, form) => chooseGoal(student.app, student.id, form);
const goalOf = async (student) => (await student.progress()).goal;

test('a student starts with no goal', async () => {
  expect(await goalOf(await startStudent())).toBeUndefined();
});

test('a level goal fills with every answer and completes on reaching the level', async () => {
  const ana = await startStudent({ dailyGoal: 50 });
  await choose(ana, { type: 'level', target: 2 });
  await ana.play({ answers: 15 });
  expect(await goalOf(ana)).toMatchObject({ current: 1, fill: 0.5, completedAt: null });

  const outcomes = await ana.play({ answers: 17 });
  expect(outcomes.filter(({ goals }) => goals.length > 0)).toEqual([outcomes[14]]);
  expect(ana.stored('Goal')).toMatchObject([{ completedAt: outcomes[14].answer.answeredAt }]);
  expect(await goalOf(ana)).toMatchObject({ current: 2, fill: 1 });
});

test('a streak goal empties when the streak breaks, but stays full once complete', async () => {
  const ana = await startStudent({ dailyGoal: 5 });
  await choose(ana, { type: 'streak', target: 2 });
  await ana.play();
  expect(await goalOf(ana)).toMatchObject({ current: 1, fill: 0.5 });
  ana.goToDay(2);
  expect(await goalOf(ana)).toMatchObject({ current: 0, fill: 0, completedAt: null });

  const { answeredAt } = (await ana.playDays([2, 3])).at(-1).answer;
  ana.goToDay(9);
  expect(await goalOf(ana)).toMatchObject({ current: 2, fill: 1, completedAt: answeredAt });
});

test('a mastery goal follows its own skill’s ring, and stays complete if it drops', async () => {
  const cards = [
    ...cardsOf(whoWhom.slice(0, 3), MASTERED),
    ...cardsOf([...whoWhom.slice(3, 6), ...commas], NEARLY_MASTERED),
  ];
  const ana = await startStudent({ cards });
  await choose(ana, { type: 'skillMastery', skillId: 'who-whom', target: 10 });
  await ana.answer(commas);
  expect(await goalOf(ana)).toMatchObject({ current: 5, fill: 0.5, completedAt: null });

  const outcomes = await ana.answer(whoWhom.slice(3, 6));
  expect(outcomes.map(({ goals }) => goals.length)).toEqual([0, 0, 1]);
  await ana.miss([whoWhom[0]]);
  expect(await goalOf(ana)).toMatchObject({ current: 10, fill: 1 });
});

test('a target already reached is refused, and the earlier goal stays', async () => {
  const ana = await startStudent({ dailyGoal: 5 });
  await ana.playDays(range(2));
  await choose(ana, { type: 'level', target: 5 });
  await expect(choose(ana, { type: 'streak', target: 2 })).rejects.toMatchObject({
    reason: 'goalReached',
  });
  expect(ana.stored('Goal')).toMatchObject([{ type: 'level', target: 5 }]);
});

test('the next goal takes the place of a completed one', async () => {
  const ana = await startStudent({ dailyGoal: 5 });
  await choose(ana, { type: 'streak', target: 1 });
  await ana.play();
  const next = { type: 'skillMastery', skillId: 'commas', target: 25 };
  await choose(ana, next);
  expect(ana.stored('Goal')).toMatchObject([{ ...next, completedAt: null }]);
  expect(await goalOf(ana)).toMatchObject({ ...next, fill: 0 });
});

test.each(GOAL_TYPES)('the suggested %s target can be chosen', async (type) => {
  const ana = await startStudent({ dailyGoal: 5, cards: cardsOf(whoWhom.slice(1), MASTERED) });
  await ana.play();
  const goal = { type, skillId: 'who-whom' };
  const target = suggestedGoalTarget(goal, (await ana.progress()).totals);
  await choose(ana, { ...goal, target });
  expect(ana.stored('Goal')).toMatchObject([{ type, target, completedAt: null }]);
});
