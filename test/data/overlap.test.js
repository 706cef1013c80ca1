import * as fc from 'fast-check';
import { bank } from '../../src/content/bank';
import { sumOf } from '../../src/domain/arithmetic';
import { moveDeal, proposeDeal } from '../../src/services/deals';
import { chooseGoal } from '../../src/services/goals';
import { deleteProfile, editProfile } from '../../src/services/profiles';
import { loadProgress } from '../../src/services/progress';
import { addStudent, startTestApp } from '../support/testApp';
import { answerRight, questionsDeal } from './support/family';
import { DISK_ERROR } from './support/faults';
import { rememberedLists, storedLists } from './support/lists';
import { backupBytes, fileOf, restoreFile } from './support/transfers';

/** Checks `scenario` in many orders. Its `race` lets a scheduler start each call and statement. */
const inAnyOrder = (scenario) =>
  fc.assert(
    fc.asyncProperty(fc.scheduler(), async (scheduler) => {
      const app = await startTestApp();
      const ana = await addStudent(app, { dailyGoal: 5 });
      const ben = await addStudent(app, { name: 'Ben', dailyGoal: 5 });
      const turn = () => scheduler.schedule(Promise.resolve());

      async function race(calls, failingSql) {
        app.database.beforeStatement = async (sql) => {
          await turn();
          if (failingSql?.test(sql)) throw new Error(DISK_ERROR);
        };
        const running = calls.map((call) => turn().then(call));
        const settled = await scheduler.waitFor(Promise.allSettled(running));
        app.database.beforeStatement = undefined;
        return settled.map(({ value, reason }) => reason ?? value);
      }

      await scenario({ app, ana, ben, race });
      expect(await rememberedLists(app, [ana, ben])).toEqual(storedLists(app, [ana, ben]));
    }),
    { numRuns: 15 },
  );

const newAnswers = (app, profileId, count) =>
  bank.questions
    .slice(0, count)
    .map((question) => () => answerRight(app, { profileId, question, phase: 'new' }));

function tallies({ database }, profileId) {
  const own = (table) => database.query(`SELECT * FROM ${table} WHERE profileId = ?`, [profileId]);
  return {
    answers: own('Answer').length,
    sightings: sumOf(own('CardState'), 'timesSeen'),
    logged: sumOf(own('DayLog'), 'answered'),
    xp: sumOf(database.query('SELECT xp FROM Profile WHERE id = ?', [profileId]), 'xp'),
  };
}

const talliesAfter = (answers) => ({
  answers,
  sightings: answers,
  logged: answers,
  xp: 10 * answers + (answers >= 5 ? 20 : 0),
});

test('answers that overlap, each sent twice, are each recorded once', () =>
  inAnyOrder(async ({ app, ana, ben, race }) => {
    const answers = [...newAnswers(app, ana, 6), ...newAnswers(app, ben, 2)];
    const outcomes = await race([...answers, ...answers]);

    expect(outcomes.filter((outcome) => outcome === null)).toHaveLength(8);
    expect(outcomes.filter((outcome) => outcome?.metDailyGoal)).toHaveLength(1);
    expect([tallies(app, ana), tallies(app, ben)]).toEqual([talliesAfter(6), talliesAfter(2)]);
  }));

test('a write that fails takes no overlapping answer with it', () =>
  inAnyOrder(async ({ app, ana, race }) => {
    const choose = () => chooseGoal(app, ana, { type: 'level', target: 5 });
    const [failure] = await race([choose, ...newAnswers(app, ana, 5)], /INTO Goal/);

    expect(failure.message).toBe(DISK_ERROR);
    expect(tallies(app, ana)).toEqual(talliesAfter(5));
  }));

test('a profile edit and overlapping answers keep each other’s changes', () =>
  inAnyOrder(async ({ app, ana, race }) => {
    const form = { ...(await app.repository.profiles.get(ana)), name: 'Anna', grade: 9 };
    await race([() => editProfile(app, form), ...newAnswers(app, ana, 3)]);

    expect(app.database.dump().Profile[0]).toMatchObject({ name: 'Anna', grade: 9, xp: 30 });
  }));

test('answers that overlap a profile’s deletion leave nothing of it behind', () =>
  inAnyOrder(async ({ app, ana, ben, race }) => {
    const answers = [...newAnswers(app, ana, 3), ...newAnswers(app, ben, 3)];
    await race([() => deleteProfile(app, ana), ...answers]);

    expect(app.database.dump().Profile).toMatchObject([{ id: ben }]);
    expect([tallies(app, ana), tallies(app, ben)]).toEqual([talliesAfter(0), talliesAfter(3)]);
  }));

test('seven proposals at once open five deals', () =>
  inAnyOrder(async ({ app, ana, race }) => {
    const results = await race(Array(7).fill(() => proposeDeal(app, ana, questionsDeal(9))));

    expect(results.filter(({ reason }) => reason === 'tooManyDeals')).toHaveLength(2);
    expect(app.database.dump().Deal).toHaveLength(5);
  }));

test('of two decisions on one deal, one stands and the other is refused', () =>
  inAnyOrder(async ({ app, ana, race }) => {
    const deal = await proposeDeal(app, ana, questionsDeal(9));
    const moves = ['approved', 'declined'].map((state) => () => moveDeal(app, deal, state));
    const results = (await race(moves)).map(({ state, reason }) => state ?? reason);

    expect(new Set(results)).toEqual(new Set([app.database.dump().Deal[0].state, 'dealChanged']));
  }));

test('a screen or a backup that reads among answers never sees half of one', () =>
  inAnyOrder(async ({ app, ana, race }) => {
    const readers = [() => loadProgress(app, ana), () => backupBytes(app)];
    const [{ totals, skills }, bytes] = await race([...readers, ...newAnswers(app, ana, 6)]);
    const { xp, sightings } = talliesAfter(totals.answers);
    expect([totals.xp, sumOf(skills, 'seen')]).toEqual([xp, sightings]);

    const newPhone = await startTestApp();
    const { profiles } = await restoreFile(newPhone, fileOf(bytes));
    expect(tallies(newPhone, ana)).toEqual(talliesAfter(profiles[0].answers));
  }));
