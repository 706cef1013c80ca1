import * as fc from 'fast-check';
import { createMemoryDatabase } from '../support/memoryDatabase';
import { answerRight, createFamily, nextShowing } from './support/family';
import { DISK_ERROR, failStatements, mend, withConnection } from './support/faults';
import { rememberedLists, storedLists } from './support/lists';
import { familyEvent, live } from './support/lives';
import { backupBytes, fileOf, restoreFile } from './support/transfers';

let family;
beforeAll(async () => {
  family = await createFamily();
});

async function expectListsInStep(app, profileIds = [family.ana, family.zoe]) {
  expect(await rememberedLists(app, profileIds)).toEqual(storedLists(app, profileIds));
}

// Where the rollback itself fails, the next write fails too, and completes the rollback.
const INJECTED = [DISK_ERROR, 'cannot start a transaction within a transaction'];

function ignoreInjected(error) {
  if (!INJECTED.includes(error.message)) throw error;
}

test('what the repository remembers equals what is stored, whatever happens or fails', async () => {
  const backup = fileOf(await backupBytes(await family.launch()));
  const step = fc.record({
    event: fc.option(familyEvent, { nil: 'restore', freq: 12 }),
    failingStatement: fc.option(fc.nat(12), { freq: 2 }),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 20, size: 'max' }), async (steps) => {
      const app = await family.launch();
      // Deleted profiles stay in this set, since their lists must be forgotten too.
      const everyone = new Set([family.ana, family.zoe]);
      for (const { event, failingStatement } of steps) {
        failStatements(app.database, (position) => position === failingStatement);
        const work = event === 'restore' ? restoreFile(app, backup) : live(app, event);
        await work.catch(ignoreInjected);
        mend(app.database);
        for (const { id } of app.database.query('SELECT id FROM Profile')) everyone.add(id);
        await expectListsInStep(app, [...everyone]);
      }
    }),
    { numRuns: 25 },
  );
});

test('a read that fails is tried again, not remembered', async () => {
  const app = await family.launch();
  failStatements(app.database, (position) => position === 0);

  await expect(app.repository.cards.list(family.ana)).rejects.toThrow(DISK_ERROR);
  await expectListsInStep(app);
});

test('a slow read left over from a failed save does not replace what the retry wrote', async () => {
  let finishSlowRead;
  const database = withConnection(await createMemoryDatabase(family.bytes), (connection) => ({
    async getAllAsync(sql, params) {
      const rows = await connection.getAllAsync(sql, params);
      if (!finishSlowRead && sql.includes('FROM CardState')) {
        await new Promise((resolve) => (finishSlowRead = resolve));
      }
      return rows;
    },
  }));
  const showing = await nextShowing(await family.launch(), family.ana);
  const app = await family.launch({ database });

  failStatements(database, (_, sql) => sql.includes('FROM DayLog'));
  await expect(answerRight(app, showing)).rejects.toThrow(DISK_ERROR);
  mend(database);
  await answerRight(app, showing);
  finishSlowRead();
  await new Promise(setImmediate);

  await expectListsInStep(app);
});
