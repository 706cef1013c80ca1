import { createManualClock } from '../../../dev/clocks';
import { playRound } from '../../../dev/simulatedStudent';
import { moveDeal, proposeDeal } from '../../../src/services/deals';
import { chooseGoal } from '../../../src/services/goals';
import { createPin } from '../../../src/services/pin';
import { beginRound, drawShowing, recordAnswer } from '../../../src/services/round';
import { createMemoryDatabase } from '../../support/memoryDatabase';
import { addStudent, startTestApp } from '../../support/testApp';

const PIN = '2468';
export const TUESDAY = '2027-03-02';

export const questionsDeal = (target) => ({ conditionType: 'questions', target, reward: 'Pizza' });

export const approveDeal = async (app, profileId, form) =>
  moveDeal(app, await proposeDeal(app, profileId, form), 'approved');

export const nextShowing = async (app, profileId) =>
  (await drawShowing(app, await beginRound(app, { profileId }))).showing;

export const answerRight = (app, showing, msTaken = 4000) =>
  recordAnswer(app, showing, { chosenIndex: showing.question.correctIndex, msTaken });

/** Each `launch` starts on its own copy of the database's `bytes`, on the same date. */
export function snapshotOf({ database, clock }) {
  const bytes = database.toBytes();
  const launch = async (overrides) =>
    startTestApp({
      database: await createMemoryDatabase(bytes.slice()),
      clock: createManualClock(clock.now().date),
      ...overrides,
    });
  return { bytes, launch };
}

/** A snapshot with a PIN, Ana's 8 answers and Zoë's 7. Both have rows in every table. */
export async function createFamily() {
  const app = await startTestApp();
  await createPin(app, PIN);
  const ana = await addStudent(app, { dailyGoal: 5 });
  const zoe = await addStudent(app, { name: 'Zoë', grade: 11, dailyGoal: 5, nudge: -1 });
  await chooseGoal(app, ana, { type: 'streak', target: 1 });
  await chooseGoal(app, zoe, { type: 'skillMastery', skillId: 'commas', target: 25 });
  for (const profileId of [ana, zoe]) {
    await approveDeal(app, profileId, questionsDeal(3));
    await playRound(app, profileId, { knows: (_, position) => position % 2 === 0 });
  }
  app.clock.set(TUESDAY);
  await playRound(app, ana, { answers: 3 });
  await playRound(app, zoe, { answers: 2 });
  return { ana, zoe, ...snapshotOf(app) };
}

/** Stores `count` more copies of the first answer, far faster than playing them. */
export function repeatFirstAnswer({ database }, count) {
  database.query(
    `WITH RECURSIVE copy (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM copy WHERE n < ?)
     INSERT INTO Answer
     SELECT NULL, profileId, questionId, skillId, chosenIndex, correct, answeredAt, date,
       n * n % 120000, phase
     FROM copy, (SELECT * FROM Answer ORDER BY id LIMIT 1)`,
    [count],
  );
}
