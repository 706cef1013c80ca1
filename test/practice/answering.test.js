import { bank } from '../../src/content/bank';
import { loadProgress } from '../../src/services/progress';
import { loadRoster } from '../../src/services/roster';
import { day, range, repeated, SKILL_IDS } from '../rules/samples';
import { startTestApp } from '../support/testApp';
import { choiceFor, idsOf, never, startStudent } from './testStudent';

const tiersOf = (outcomes) => idsOf(outcomes).map((id) => bank.byId.get(id).tier);

let ana;
beforeEach(async () => {
  ana = await startStudent();
});

describe('an answer', () => {
  test('is stored with its card, its day and its XP', async () => {
    const showing = await ana.firstShowing();
    const { question } = showing;
    await ana.respond(showing, { isRight: false, msTaken: 8000 });

    expect(ana.stored('Answer')).toMatchObject([
      {
        questionId: question.id,
        chosenIndex: choiceFor(question, false),
        correct: 0,
        answeredAt: `${day(0)}T16:00:00.000+00:00`,
        date: day(0),
        msTaken: 8000,
        phase: 'new',
      },
    ]);
    expect(ana.stored('CardState')).toMatchObject([
      { questionId: question.id, box: 0, dueDate: day(1), timesSeen: 1, timesMissed: 1 },
    ]);
    expect(ana.stored('DayLog')).toMatchObject([
      { date: day(0), answered: 1, newAnswered: 1, correct: 0, activeMs: 8000, goalMet: 0 },
    ]);
    expect(ana.storedProfile()).toMatchObject({ xp: 3, level: 1, streak: 0 });
  });

  test('that was never given leaves nothing behind', async () => {
    const before = ana.app.database.dump();
    await ana.firstShowing();
    expect(ana.app.database.dump()).toEqual(before);
  });

  test('sent twice is stored once', async () => {
    const showing = await ana.firstShowing();
    const [, second] = await Promise.all([ana.respond(showing), ana.respond(showing)]);
    expect(second).toBeNull();
    expect(ana.stored('Answer')).toHaveLength(1);
    expect(ana.storedProfile().xp).toBe(10);
  });

  test('counts two minutes at most', async () => {
    await ana.respond(await ana.firstShowing(), { msTaken: 3_600_000 });
    await ana.respond(await ana.firstShowing(), { msTaken: 4000 });
    expect(ana.stored('Answer')).toMatchObject([{ msTaken: 120_000 }, { msTaken: 4000 }]);
    expect(ana.stored('DayLog')).toMatchObject([{ activeMs: 124_000 }]);
  });

  test('is still there after a relaunch in mid-round', async () => {
    await ana.play({ answers: 4, knows: (_, index) => index > 0 });
    expect(await loadProgress(await startTestApp(ana.app), ana.id)).toMatchObject({
      totals: { answers: 4, xp: 33 },
      status: { progress: 4, phase: 'new', goalMet: false },
    });
  });

  test('raises the level as soon as its XP is there', async () => {
    await ana.play({ answers: 27 });
    expect(ana.storedProfile()).toMatchObject({ xp: 290, level: 1 });
    await ana.play({ answers: 1 });
    expect(ana.storedProfile()).toMatchObject({ xp: 300, level: 2 });
  });
});

describe('new questions', () => {
  test.each([
    [6, 1],
    [11, 4],
  ])('start in grade %i at tier %i', async (grade, tier) => {
    await ana.edit({ grade });
    expect(tiersOf(await ana.play())).toEqual(repeated(tier, 10));
  });

  test('carry the round-robin on from day to day', async () => {
    await ana.edit({ dailyGoal: 5 });
    const skills = (await ana.playDays(range(3))).map(({ answer }) => answer.skillId);
    expect(skills).toEqual([...SKILL_IDS, ...SKILL_IDS.slice(0, 4)]);
  });

  test('follow a changed grade and nudge, while seen ones keep their schedule', async () => {
    await ana.play({ answers: 2, knows: never });
    await ana.edit({ grade: 12, nudge: 1 });
    expect(tiersOf(await ana.playDays([1]))).toEqual([1, 1, ...repeated(5, 10)]);
  });
});

describe('the streak', () => {
  test('grows once a day, also when every answer is a miss', async () => {
    await ana.playDays(range(3), { answers: 45, knows: never });
    expect(ana.storedProfile()).toMatchObject({ streak: 3, bestStreak: 3, lastGoalDate: day(2) });
  });

  test('falls to 0 after a day away, before any answer is given', async () => {
    await ana.playDays(range(2));
    ana.goToDay(2);
    expect(await loadRoster(ana.app)).toMatchObject([{ name: 'Ana', streak: 2 }]);
    ana.goToDay(3);
    expect(await loadRoster(ana.app)).toMatchObject([{ name: 'Ana', streak: 0 }]);
    expect((await ana.progress()).totals).toMatchObject({ streak: 0, bestStreak: 2 });
  });

  test('shows as a flame for each goal day of this week', async () => {
    await ana.playDays([-1, 0, 2]);
    await ana.playDays([3], { answers: 1 });
    expect((await ana.progress()).week).toEqual(
      range(7).map((n) => ({ date: day(n), goalMet: n === 0 || n === 2, isToday: n === 3 })),
    );
  });
});
