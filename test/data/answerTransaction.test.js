import { playRound } from '../../dev/simulatedStudent';
import { chooseGoal } from '../../src/services/goals';
import { loadProgress } from '../../src/services/progress';
import { addStudent, MONDAY, startTestApp } from '../support/testApp';
import { answerRight, approveDeal, nextShowing, snapshotOf, TUESDAY } from './support/family';
import { DISK_ERROR, failStatements, mend, rigEachStatement } from './support/faults';

const ANSWERS_BEFORE = 14;

let launch, profileId, showing;

// One answer short of a third goal day, which also earns a badge, a goal and a deal.
beforeAll(async () => {
  const app = await startTestApp();
  profileId = await addStudent(app, { dailyGoal: 5 });
  await chooseGoal(app, profileId, { type: 'streak', target: 3 });
  await approveDeal(app, profileId, { conditionType: 'goalDays', target: 3, reward: 'Movie' });
  for (const date of [MONDAY, TUESDAY]) {
    app.clock.set(date);
    await playRound(app, profileId);
  }
  app.clock.set('2027-03-03');
  await playRound(app, profileId, { answers: 4 });
  showing = await nextShowing(app, profileId);
  ({ launch } = snapshotOf(app));
});

const answer = (app) => answerRight(app, showing);

async function launchToHome() {
  const app = await launch();
  await loadProgress(app, profileId);
  return app;
}

test('one answer changes every table that a student has', async () => {
  const app = await launch();
  const before = app.database.dump();
  await answer(app);

  const after = app.database.dump();
  expect(after.Answer).toHaveLength(ANSWERS_BEFORE + 1);
  expect(after.CardState).toHaveLength(ANSWERS_BEFORE + 1);
  expect(after.DayLog.at(-1)).toMatchObject({ answered: 5, goalMet: 1 });
  expect(after.Profile).toMatchObject([{ xp: 15 * 10 + 3 * 20, streak: 3 }]);
  expect(after.BadgeAward).toHaveLength(before.BadgeAward.length + 1);
  expect([before, after]).toMatchObject([
    { Goal: [{ completedAt: null }], Deal: [{ state: 'approved' }] },
    { Goal: [{ completedAt: expect.any(String) }], Deal: [{ state: 'met' }] },
  ]);
});

test.each([
  ['already read', launchToHome],
  ['not yet read', () => launch()],
])(
  'with the lists %s, any failed statement saves nothing and a retry saves once',
  async (_, start) => {
    const before = await launch();
    const progressBefore = await loadProgress(before, profileId);
    const { rehearsal, result, rigged } = await rigEachStatement(start, answer);

    for (const app of rigged) {
      await expect(answer(app)).rejects.toThrow(DISK_ERROR);
      expect(app.database.dump()).toEqual(before.database.dump());
      expect(await loadProgress(app, profileId)).toEqual(progressBefore);

      expect(await answer(app)).toEqual(result);
      expect(await answer(app)).toBeNull();
      expect(app.database.dump()).toEqual(rehearsal.database.dump());
    }
  },
);

test('a failure that SQLite has already rolled back reports its own cause', async () => {
  const app = await launch();
  app.database.beforeStatement = (sql) => {
    if (sql !== 'COMMIT') return;
    app.database.query('ROLLBACK');
    throw new Error('database or disk is full');
  };
  await expect(answer(app)).rejects.toThrow('disk is full');

  mend(app.database);
  await answer(app);
  expect(app.database.dump().Answer).toHaveLength(ANSWERS_BEFORE + 1);
});

test('half an answer whose rollback also failed is never committed by a later write', async () => {
  const app = await launch();
  const before = app.database.dump();
  failStatements(app.database, (_, sql) => /INTO DayLog|ROLLBACK/.test(sql));
  await expect(answer(app)).rejects.toThrow(DISK_ERROR);

  mend(app.database);
  const choose = () => chooseGoal(app, profileId, { type: 'level', target: 9 });
  await choose().catch(choose);
  const relaunched = await snapshotOf(app).launch();
  expect(relaunched.database.dump()).toEqual({
    ...before,
    Goal: [expect.objectContaining({ target: 9 })],
  });
});

describe('haptics', () => {
  test.each([
    ['fail', () => Promise.reject(new Error('This effect is not supported'))],
    ['never finish', () => new Promise(() => {})],
  ])('that %s leave the answer as it would have been', async (_, buzz) => {
    const verdict = jest.fn(buzz);
    const [app, unharmed] = [await launch({ haptics: { verdict } }), await launch()];

    expect(await answer(app)).toEqual(await answer(unharmed));
    expect(app.database.dump()).toEqual(unharmed.database.dump());
    expect(verdict.mock.calls).toEqual([[true]]);
  });

  test('give no verdict on an answer that was not saved', async () => {
    const verdict = jest.fn(async () => {});
    const app = await launch({ haptics: { verdict } });
    failStatements(app.database, (_, sql) => sql === 'COMMIT');

    await expect(answer(app)).rejects.toThrow(DISK_ERROR);
    expect(verdict).not.toHaveBeenCalled();
  });
});
