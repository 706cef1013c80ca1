import * as fc from 'fast-check';
import { playRound } from '../../dev/simulatedStudent';
import { buildBackup } from '../../src/services/backup/build';
import { readBackup, restoreBackup } from '../../src/services/backup/restore';
import { buildHistoryCsv } from '../../src/services/history';
import { startTestApp } from '../support/testApp';
import { createFamily, repeatFirstAnswer } from './support/family';
import { DISK_ERROR, rigEachStatement } from './support/faults';
import { rememberedLists, storedLists } from './support/lists';
import { familyHistory, liveHistory } from './support/lives';
import { backupBytes, backupText, fileOf, restoreFile } from './support/transfers';

let family;
beforeAll(async () => {
  family = await createFamily();
});

function studentData({ database }) {
  const { AppSettings, ...tables } = database.dump();
  return tables;
}

const forRandomFamilies = (numRuns, check) =>
  fc.assert(
    fc.asyncProperty(familyHistory, async (history) => {
      const app = await startTestApp();
      await liveHistory(app, history);
      await check(app);
    }),
    { numRuns },
  );

test('any family’s backup is accepted, and replaces another’s data with exactly its own', () =>
  forRandomFamilies(50, async (app) => {
    const otherPhone = await family.launch();
    await restoreFile(otherPhone, fileOf(await backupBytes(app)));

    expect(studentData(otherPhone)).toEqual(studentData(app));
  }));

test('a restore that fails at any statement changes nothing, and Retry completes it', () =>
  forRandomFamilies(4, async (source) => {
    const checked = await readBackup(await backupBytes(source));
    const restore = (app) => restoreBackup(app, checked);
    const untouched = await family.launch();
    const everyone = [family.ana, family.zoe];

    for (const app of (await rigEachStatement(family.launch, restore)).rigged) {
      await expect(restore(app)).rejects.toThrow(DISK_ERROR);
      expect(app.database.dump()).toEqual(untouched.database.dump());
      expect(await rememberedLists(app, everyone)).toEqual(storedLists(untouched, everyone));

      await restore(app);
      expect(studentData(app)).toEqual(studentData(source));
    }
  }));

test('practice on a new phone goes on exactly as it would have on the old one', async () => {
  const [oldPhone, newPhone] = [await family.launch(), await startTestApp()];
  await restoreFile(newPhone, fileOf(await backupBytes(oldPhone)));
  for (const phone of [oldPhone, newPhone]) {
    phone.clock.set('2027-03-05');
    await playRound(phone, family.ana, { answers: 12 });
  }

  expect(studentData(newPhone).Answer).toHaveLength(15 + 12);
  expect(studentData(newPhone)).toEqual(studentData(oldPhone));
});

describe('a history of many pages', () => {
  let app, bytes;
  beforeAll(async () => {
    app = await family.launch();
    repeatFirstAnswer(app, 4000);
    bytes = await backupBytes(app);
  });

  test.each([
    ['packed', backupBytes],
    ['unpacked', backupText],
  ])('comes back whole from its %s backup', async (_, exportAs) => {
    const newPhone = await startTestApp();
    await restoreFile(newPhone, fileOf(await exportAs(app)));

    expect(JSON.stringify(studentData(newPhone))).toBe(JSON.stringify(studentData(app)));
  });

  test.each([
    ['a backup', (onProgress) => buildBackup(app, { onProgress })],
    ['a CSV', (onProgress) => buildHistoryCsv(app, { onProgress })],
    ['a check', (onProgress) => readBackup(bytes, { onProgress })],
    [
      'a restore',
      async (onProgress) => restoreBackup(app, { ...(await readBackup(bytes)), onProgress }),
    ],
  ])('shows progress that rises to 100%% during %s, and lets the screen draw', async (_, work) => {
    const shares = [];
    let shareAtFirstDraw;
    await work((share) => {
      shares.push(share);
      setTimeout(() => (shareAtFirstDraw ??= shares.at(-1)));
    });

    expect(shares).toEqual([...new Set(shares)].sort((a, b) => a - b));
    expect(shares.at(-1)).toBe(1);
    expect(shareAtFirstDraw).toBeLessThan(1);
  });
});
