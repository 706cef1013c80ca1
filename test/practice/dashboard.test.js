import { bank } from '../../src/content/bank';
import { loadDashboard } from '../../src/services/dashboard';
import { day, idsInSkill, QUESTION_IDS, range } from '../rules/samples';
import { never, startStudent } from './testStudent';

let ana;
beforeEach(async () => {
  ana = await startStudent({ dailyGoal: 5 });
});

const dashboard = () => loadDashboard(ana.app, ana.id);

/** The misses come first, each answer to a question of its own. */
async function score(skillId, { wrong = 0, right = 0, msTaken }) {
  const ids = idsInSkill(skillId);
  await ana.answer(ids.slice(0, wrong), { isRight: false, msTaken });
  await ana.answer(ids.slice(wrong, wrong + right), { msTaken });
}

test('is empty until this student practices, whatever a sibling does', async () => {
  await (await startStudent({ app: ana.app, name: 'Theo' })).play({ knows: never });
  expect(await dashboard()).toMatchObject({
    hasPractice: false,
    streak: 0,
    bestStreak: 0,
    weakestSkills: [],
    mostMissed: [],
  });
  await ana.play({ answers: 1 });
  expect((await dashboard()).hasPractice).toBe(true);
});

test('gives the current and the best streak as of today', async () => {
  await ana.playDays([0, 1, 2, 5]);
  expect(await dashboard()).toMatchObject({ streak: 1, bestStreak: 3 });
  ana.goToDay(7);
  expect(await dashboard()).toMatchObject({ streak: 0, bestStreak: 3 });
});

describe('weeks', () => {
  test('run Monday to Sunday, and weigh every answer alike', async () => {
    ana.goToDay(-7);
    await score('commas', { wrong: 1, msTaken: 60_000 });
    ana.goToDay(-1);
    await score('tenses', { right: 3, msTaken: 60_000 });
    ana.goToDay(0);
    await score('parallel', { wrong: 1, right: 1, msTaken: 30_000 });
    ana.goToDay(6);
    await score('modifiers', { right: 1, msTaken: 3_600_000 });

    expect((await dashboard()).weeks.slice(-2)).toEqual([
      { monday: day(-7), answered: 4, accuracy: 75, minutes: 4 },
      { monday: day(0), answered: 3, accuracy: 67, minutes: 3 },
    ]);
  });

  test('number eight, and one with no answers is a gap, not 0%', async () => {
    await ana.playDays([-50], { answers: 1, knows: never });
    await ana.playDays([-49], { answers: 1 });
    await ana.playDays([-14], { answers: 1, knows: never });
    ana.goToDay(3);

    const { weeks } = await dashboard();
    expect(weeks.map(({ monday }) => monday)).toEqual(range(8, -7).map((week) => day(7 * week)));
    expect(weeks.map((week) => week.accuracy)).toEqual([
      100,
      null,
      null,
      null,
      null,
      0,
      null,
      null,
    ]);
  });

  test('go by the date an answer had where it was given', async () => {
    // Sunday night in Los Angeles, and already Monday in UTC and in Tokyo.
    ana.app.clock.set(day(-1), '22:00:00', -8);
    await score('commas', { right: 1 });
    ana.app.clock.set(day(2), '12:00:00', 9);
    expect((await dashboard()).weeks.slice(-2)).toMatchObject([{ answered: 1 }, { answered: 0 }]);
  });

  test('show a few seconds of practice as a minute, and none as none', async () => {
    await score('commas', { right: 1, msTaken: 4000 });
    expect((await dashboard()).weeks.slice(-2)).toMatchObject([{ minutes: 0 }, { minutes: 1 }]);
  });
});

describe('weakest skills', () => {
  test('are the three with the lowest accuracy among those with enough answers', async () => {
    await score('agreement', { wrong: 1, right: 4 });
    await score('commas', { wrong: 2, right: 3 });
    await score('tenses', { wrong: 4, right: 1 });
    await score('parallel', { wrong: 3, right: 3 });
    await score('modifiers', { wrong: 4 });
    expect((await dashboard()).weakestSkills).toMatchObject([
      { id: 'tenses', accuracy: 20 },
      { id: 'parallel', accuracy: 50 },
      { id: 'commas', accuracy: 60 },
    ]);
  });

  test('look at each skill’s last 30 answers only', async () => {
    await score('tenses', { wrong: 1, right: 4 });
    await score('commas', { wrong: 20, right: 27 });
    expect((await dashboard()).weakestSkills).toMatchObject([
      { id: 'tenses', accuracy: 80 },
      { id: 'commas', accuracy: 90 },
    ]);
  });
});

describe('most-missed questions', () => {
  test('are the top ten by misses, each with its explanation', async () => {
    // Each day drops the first question left, so the nth is missed n times.
    const ids = QUESTION_IDS.slice(0, 12);
    for (const count of range(12)) {
      ana.goToDay(count);
      await ana.miss(ids.slice(count));
    }
    expect((await dashboard()).mostMissed).toEqual(
      range(10, 3)
        .reverse()
        .map((timesMissed) => ({ timesMissed, question: bank.byId.get(ids[timesMissed - 1]) })),
    );
  });

  test('leave out what was never missed, and keep what has since been learned', async () => {
    const [missed, known] = QUESTION_IDS;
    await ana.miss([missed]);
    ana.goToDay(1);
    await ana.answer([missed, known]);
    expect((await dashboard()).mostMissed).toMatchObject([
      { question: { id: missed }, timesMissed: 1 },
    ]);
  });
});
