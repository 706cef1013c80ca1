import { loadHousehold } from '../../src/services/startup';
import { migrate } from '../../src/storage/migrate';
import { createMemoryDatabase } from '../support/memoryDatabase';
import { addStudent, startTestApp } from '../support/testApp';
import { databaseFile } from './support/databaseFile';
import { createFamily } from './support/family';
import {
  DISK_ERROR,
  rigEachStatement,
  verdictOn,
  withConnection,
  withSplitScripts,
} from './support/faults';

const PAGE_BYTES = 4096;
const SET_UP = { pinSet: true, hasProfiles: true };

let family;
beforeAll(async () => {
  family = await createFamily();
});

// All that stands between a launch and its first screen.
const open = async ({ database }) => loadHousehold(await startTestApp({ database }));

async function familyBytesAfter(sql) {
  const { database } = await databaseFile(family.bytes);
  database.query(sql);
  return database.toBytes();
}

test('a launch writes nothing to a sound file, where a save does', async () => {
  const file = await databaseFile(family.bytes);
  expect(await open(file)).toEqual(SET_UP);
  expect(file.isUntouched()).toBe(true);

  await addStudent(await startTestApp({ database: file.database }));
  expect(file.isUntouched()).toBe(false);
});

describe('Failed open', () => {
  test('a database that can’t open is kept, and Retry finds the family', async () => {
    const file = await databaseFile(family.bytes);
    jest.spyOn(file.database, 'open').mockRejectedValueOnce(new Error('unable to open'));

    await expect(open(file)).rejects.toThrow('unable to open');
    expect(file.isUntouched()).toBe(true);
    expect(await open(file)).toEqual(SET_UP);
  });

  test('a launch that fails at any statement keeps the file, and Retry finds the family', async () => {
    for (const file of (await rigEachStatement(() => databaseFile(family.bytes), open)).rigged) {
      await expect(open(file)).rejects.toThrow(DISK_ERROR);
      expect(file.isUntouched()).toBe(true);
      expect(await open(file)).toEqual(SET_UP);
    }
  });

  test('a first migration that fails at any statement leaves nothing, and Retry completes it', async () => {
    const { rehearsal, rigged } = await rigEachStatement(
      async () => ({ database: withSplitScripts(await createMemoryDatabase()) }),
      async ({ database }) => migrate(await database.open()),
    );
    for (const file of rigged) {
      await expect(open(file)).rejects.toThrow(DISK_ERROR);
      expect(file.database.dump()).toEqual({});
      expect(await open(file)).toEqual({ pinSet: false, hasProfiles: false });
      expect(file.database.dump()).toEqual(rehearsal.database.dump());
    }
  });

  test.each([
    ['is not a database', () => Buffer.from('Dear diary,'.repeat(500))],
    ['has lost its header', () => family.bytes.slice().fill(0, 0, 100)],
    ['is all zeros', () => new Uint8Array(family.bytes.length)],
    ['is cut in half', () => family.bytes.slice(0, family.bytes.length / 2)],
    ['has no settings table', () => familyBytesAfter('DROP TABLE AppSettings')],
    ['has no settings row', () => familyBytesAfter('DELETE FROM AppSettings')],
    ['has no profile table', () => familyBytesAfter('DROP TABLE Profile')],
    ['has version 0', () => familyBytesAfter('UPDATE AppSettings SET schemaVersion = 0')],
    ['has a garbled version', () => familyBytesAfter("UPDATE AppSettings SET schemaVersion = 'x'")],
  ])('a file that %s gives an error and is kept byte for byte', async (_, damage) => {
    const file = await databaseFile(await damage());

    await expect(open(file)).rejects.toThrow();
    expect(file.isUntouched()).toBe(true);
  });

  test('a garbled PIN flag is not taken for a first run', async () => {
    const file = await databaseFile(await familyBytesAfter('UPDATE AppSettings SET pinSet = 65'));
    expect(await open(file)).toEqual(SET_UP);
  });

  test('a file with any one page wiped is kept byte for byte, and is never a first run', async () => {
    const outcomes = new Set();
    for (let start = 0; start < family.bytes.length; start += PAGE_BYTES) {
      const file = await databaseFile(family.bytes.slice().fill(0, start, start + PAGE_BYTES));
      outcomes.add(await open(file).then(JSON.stringify, () => 'error'));
      expect(file.isUntouched()).toBe(true);
    }
    expect(outcomes).toEqual(new Set(['error', JSON.stringify(SET_UP)]));
  });

  test.each([
    ['closes', async () => {}],
    ['can’t even be closed', () => Promise.reject(new Error(DISK_ERROR))],
  ])('a file from a newer version that %s says so and is kept byte for byte', async (_, close) => {
    const file = await databaseFile(
      await familyBytesAfter('UPDATE AppSettings SET schemaVersion = schemaVersion + 1'),
    );
    const closeAsync = jest.fn(close);
    withConnection(file.database, () => ({ closeAsync }));

    expect(await verdictOn(open(file))).toBe('newerDatabase');
    expect(closeAsync).toHaveBeenCalledTimes(1);
    expect(file.isUntouched()).toBe(true);
  });
});
