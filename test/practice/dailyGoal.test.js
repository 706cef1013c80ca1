import * as fc from 'fast-check';
import { cardsOf, DUE_TODAY, idsInSkill, QUESTION_IDS, range, repeated } from '../rules/samples';
import { never, phasesOf, startStudent } from './testStudent';

function startWithBacklog({ due = 0, unseen = 827 - due, dailyGoal = 10 }) {
  const cards = [
    ...cardsOf(QUESTION_IDS.slice(0, due), DUE_TODAY),
    ...cardsOf(QUESTION_IDS.slice(due + unseen)),
  ];
  return startStudent({ dailyGoal, cards });
}

describe('with a goal of 10', () => {
  test.each([
    ['10 new', {}, 10, { reviewsDone: 0, phase: 'bonus' }],
    ['26 reviews, 4 new', { due: 26 }, 30, { reviewsDone: 26, phase: 'new' }],
    ['30 of 400 due reviews', { due: 400 }, 30, { due: 370, phase: 'review' }],
    ['all seen: 3 due reviews, then 7 bonus', { due: 3, unseen: 0 }, 10, { reviewsDone: 3 }],
  ])('%s gives 10/10 and the tick, and not an answer sooner', async (_, backlog, answers, rest) => {
    const ana = await startWithBacklog(backlog);
    await ana.play({ answers: answers - 1 });
    expect(await ana.status()).toMatchObject({ progress: 9, goalMet: false });
    await ana.play({ answers: 1 });
    expect(await ana.status()).toMatchObject({ progress: 10, goalMet: true, ...rest });
    expect(ana.stored('DayLog')).toMatchObject([{ answered: answers, goalMet: 1 }]);
  });

  test('12 reviews, 4 new gives 4/10 and 12 reviews done', async () => {
    const ana = await startWithBacklog({ due: 12 });
    await ana.play({ answers: 16 });
    expect(await ana.status()).toMatchObject({ progress: 4, reviewsDone: 12, goalMet: false });
    expect(ana.stored('DayLog')).toMatchObject([{ reviewsAnswered: 12, newAnswered: 4 }]);
  });

  test('a first sighting during bonus counts as new', async () => {
    const ana = await startStudent();
    await ana.play({ answers: 13 });
    expect(ana.stored('DayLog')).toMatchObject([{ newAnswered: 13, reviewsAnswered: 0 }]);
  });

  test('questions that are not due can’t meet it while some are unseen', async () => {
    const ana = await startStudent({ cards: cardsOf(idsInSkill('commas')) });
    expect(await ana.play({ skillId: 'commas', answers: 35 })).toHaveLength(35);
    expect(await ana.status()).toMatchObject({ progress: 0, goalMet: false, answersLeft: 10 });
  });
});

describe('the bar', () => {
  test.each([
    [{}, 10],
    [{ due: 12 }, 22],
    [{ due: 26 }, 30],
    [{ due: 400 }, 30],
    [{ due: 3, unseen: 0 }, 10],
    [{ due: 15, unseen: 0 }, 15],
    [{ due: 12, unseen: 2 }, 14],
  ])('with backlog %j fills in %i even steps', async (backlog, needed) => {
    const ana = await startWithBacklog(backlog);
    expect(await ana.status()).toMatchObject({ fill: 0, answersLeft: needed });
    const fills = (await ana.play({ answers: needed + 1 })).map(({ status }) => status.fill);
    expect(fills).toEqual([...range(needed, 1).map((given) => given / needed), 1]);
  });

  test('foretells the tick exactly for any backlog and goal, whatever is missed', async () => {
    const backlogs = fc.record({
      due: fc.nat(45),
      unseen: fc.oneof(fc.nat(12), fc.constant(700)),
      dailyGoal: fc.constantFrom(5, 10, 25),
    });
    await fc.assert(
      fc.asyncProperty(backlogs, async (backlog) => {
        const ana = await startWithBacklog(backlog);
        const { answersLeft } = await ana.status();
        expect(await ana.play({ knows: () => ana.app.random() < 0.5 })).toHaveLength(answersLeft);
        expect(answersLeft).toBeLessThanOrEqual(backlog.dailyGoal + 20);
      }),
      { numRuns: 15 },
    );
  });
});

describe('the tick', () => {
  test('pays 20 XP once per date, also for a round of misses', async () => {
    const ana = await startStudent();
    await ana.play({ answers: 25, knows: never });
    expect(ana.storedProfile()).toMatchObject({ xp: 25 * 3 + 20, streak: 1 });
  });

  test('stays, and is not paid again, when the goal is raised after it', async () => {
    const ana = await startStudent();
    await ana.play();
    await ana.edit({ dailyGoal: 15 });
    expect(await ana.status()).toMatchObject({ progress: 10, dailyGoal: 15, goalMet: true });
    expect(phasesOf(await ana.play({ answers: 6 }))).toEqual([...repeated('new', 5), 'bonus']);
    expect(ana.storedProfile()).toMatchObject({ xp: 16 * 10 + 20, streak: 1 });
  });

  test('moves away at once when the goal is raised before it', async () => {
    const ana = await startStudent();
    await ana.play({ answers: 9 });
    await ana.edit({ dailyGoal: 15 });
    expect(await ana.play()).toHaveLength(6);
  });

  test('comes with the next answer when the goal is lowered past the day’s progress', async () => {
    const ana = await startStudent();
    await ana.play({ answers: 7 });
    await ana.edit({ dailyGoal: 5 });
    expect(await ana.status()).toMatchObject({ dailyGoal: 5, goalMet: false, answersLeft: 1 });
    expect(await ana.play()).toMatchObject([{ metDailyGoal: true }]);
    expect(ana.storedProfile().xp).toBe(8 * 10 + 20);
  });
});

describe('an exhausted bank', () => {
  test('ends the New phase early and lets bonus finish the day', async () => {
    const ana = await startWithBacklog({ unseen: 3 });
    expect(phasesOf(await ana.play())).toEqual([...repeated('new', 3), ...repeated('bonus', 7)]);
    expect(await ana.status()).toMatchObject({ unseen: 0, goalMet: true });
  });

  test('skips the New phase, while reviews and the streak go on', async () => {
    const ana = await startWithBacklog({ due: 3, unseen: 0 });
    expect(new Set(phasesOf(await ana.playDays(range(3))))).toEqual(new Set(['review', 'bonus']));
    expect(ana.storedProfile().streak).toBe(3);
  });
});
