import fs from 'node:fs';
import path from 'node:path';
import { playRound } from '../../dev/simulatedStudent';
import { readBackup, restoreBackup } from '../../src/services/backup/restore';
import { loadProgress } from '../../src/services/progress';
import { loadHousehold } from '../../src/services/startup';
import { SCHEMA_VERSION } from '../../src/storage/migrations';
import { createMemoryDatabase } from '../support/memoryDatabase';
import { startTestApp } from '../support/testApp';

// Each version's folder holds one family as that release saved it. The files are never edited.
const VERSIONS = Array.from({ length: SCHEMA_VERSION }, (_, index) => index + 1);
const DAY_AFTER_SAVING = '2027-03-13';

const saved = (version, name) => fs.readFileSync(path.join(__dirname, `version-${version}`, name));
const databaseOf = (version) => createMemoryDatabase(saved(version, 'commaback.db'));

async function expectWholeFamily(app, version) {
  const { AppSettings, ...tables } = (await databaseOf(version)).dump();
  expect(tables.Answer).toHaveLength(178);
  expect(app.database.dump()).toMatchObject(tables);

  app.clock.set(DAY_AFTER_SAVING);
  const [{ id }] = await app.repository.profiles.list();
  expect(await loadProgress(app, id)).toMatchObject({
    profile: { name: 'Zoë' },
    totals: { xp: 1478, streak: 12 },
    deals: [{ state: 'declined' }, { state: 'met' }, { state: 'rewarded' }],
  });
  expect((await playRound(app, id)).at(-1).profile.streak).toBe(13);
}

test.each(VERSIONS)('a version-%i database opens whole, and practice goes on', async (version) => {
  const app = await startTestApp({ database: await databaseOf(version) });
  expect(await loadHousehold(app)).toEqual({ pinSet: true, hasProfiles: true });
  await expectWholeFamily(app, version);
});

test.each(VERSIONS)('a version-%i backup restores whole, and practice goes on', async (version) => {
  const app = await startTestApp();
  await restoreBackup(app, await readBackup(new Uint8Array(saved(version, 'backup.json.gz'))));
  await expectWholeFamily(app, version);
});
