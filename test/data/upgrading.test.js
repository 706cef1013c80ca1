// Opens today's database with the code of an imagined later release.
import { MIGRATIONS, SCHEMA_VERSION } from '../../src/storage/migrations';
import { databaseFile } from './support/databaseFile';
import { createFamily } from './support/family';
import { DISK_ERROR, rigEachStatement, withSplitScripts } from './support/faults';

const LATER_MIGRATIONS = [
  'ALTER TABLE Profile ADD COLUMN motto TEXT; UPDATE Profile SET motto = name',
  "CREATE TABLE Note (text TEXT); UPDATE Profile SET motto = 'Go, ' || motto",
];

let family, migrate;
beforeAll(async () => {
  family = await createFamily();
  jest.resetModules();
  jest.doMock('../../src/storage/migrations', () => ({
    MIGRATIONS: [...MIGRATIONS, ...LATER_MIGRATIONS],
    SCHEMA_VERSION: SCHEMA_VERSION + LATER_MIGRATIONS.length,
  }));
  ({ migrate } = require('../../src/storage/migrate'));
});

async function olderFile() {
  const file = await databaseFile(family.bytes);
  withSplitScripts(file.database);
  return file;
}

const upgrade = async ({ database }) => migrate(await database.open());

test('an older database gets each missing migration once, in order, and keeps its rows', async () => {
  const file = await olderFile();
  const before = file.database.dump();
  await upgrade(file);
  await upgrade(file);

  expect(file.database.dump()).toEqual({
    ...before,
    AppSettings: [{ id: 1, pinSet: 1, schemaVersion: SCHEMA_VERSION + 2 }],
    Profile: before.Profile.map((profile) => ({ ...profile, motto: `Go, ${profile.name}` })),
    Note: [],
  });
});

test('Failed open: an upgrade that fails at any statement keeps the file byte for byte', async () => {
  const { rehearsal, rigged } = await rigEachStatement(olderFile, upgrade);
  for (const file of rigged) {
    await expect(upgrade(file)).rejects.toThrow(DISK_ERROR);
    expect(file.isUntouched()).toBe(true);

    await upgrade(file);
    expect(file.database.dump()).toEqual(rehearsal.database.dump());
  }
});
