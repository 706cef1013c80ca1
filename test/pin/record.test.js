import { scryptSync } from 'node:crypto';
import * as fc from 'fast-check';
import { createPin, loadPinLock, storePin, tryPin } from '../../src/services/pin';
import { loadHousehold } from '../../src/services/startup';
import { createFamily } from '../data/support/family';
import { familyHistory, liveHistory } from '../data/support/lives';
import { backupBytes, backupText, csvText, fileOf, restoreFile } from '../data/support/transfers';
import { startTestApp } from '../support/testApp';
import { PIN, startWithPin, storedRecord, storeFailure, tryWrongPins } from './pinApp';

const NEW_PIN = '9090';

test('the record is an scrypt hash with its own random salt and its parameters', async () => {
  const record = storedRecord(await startWithPin());
  const scrypt = { N: 2 ** 12, r: 8, p: 1, dkLen: 32 };

  expect(record).toEqual({
    hash: scryptSync(PIN, Buffer.from(record.salt, 'hex'), 32, scrypt).toString('hex'),
    salt: expect.stringMatching(/^[0-9a-f]{32}$/),
    scrypt,
    failedTries: 0,
    lockUntil: null,
  });
  expect(storedRecord(await startWithPin()).salt).not.toBe(record.salt);
});

describe('a record from another release', () => {
  async function startWithHash(changeHash) {
    const app = await startWithPin();
    const record = { ...storedRecord(app), scrypt: { N: 16, r: 2, p: 2, dkLen: 24 } };
    const hash = scryptSync(PIN, Buffer.from(record.salt, 'hex'), 24, record.scrypt);
    const [key] = app.secrets.values.keys();
    await app.secrets.write(
      key,
      JSON.stringify({ ...record, hash: changeHash(hash).toString('hex') }),
    );
    return app;
  }
  const withByteChanged = (position) => (hash) =>
    hash.map((byte, index) => (index === position ? byte ^ 1 : byte));

  test('is checked with its own parameters', async () => {
    expect(await tryPin(await startWithHash((hash) => hash), PIN)).toBe(true);
  });

  test.each([
    ['its first byte', withByteChanged(0)],
    ['its last byte', withByteChanged(23)],
    ['its length', (hash) => Buffer.concat([hash, Buffer.alloc(1)])],
  ])('does not match when the hash differs only in %s', async (_, changeHash) => {
    expect(await tryPin(await startWithHash(changeHash), PIN)).toBe(false);
  });
});

describe('Change PIN', () => {
  const opensWith = async (app) => [await tryPin(app, PIN), await tryPin(app, NEW_PIN)];

  test('only the new PIN opens afterward, also after a restart', async () => {
    const app = await startWithPin();
    await storePin(app, NEW_PIN);

    expect(await opensWith(await startTestApp(app))).toEqual([false, true]);
  });

  test('a failed save keeps the old PIN', async () => {
    const app = await startWithPin();
    jest.spyOn(app.secrets, 'write').mockImplementationOnce(storeFailure);

    await expect(storePin(app, NEW_PIN)).rejects.toThrow();
    expect(await opensWith(app)).toEqual([true, false]);
  });

  test('a try that overlaps the save does not put the old PIN back', async () => {
    const app = await startWithPin();
    await Promise.all([storePin(app, NEW_PIN), tryPin(app, PIN)]);

    expect(await opensWith(app)).toEqual([false, true]);
  });
});

describe('backups', () => {
  test('no export holds the PIN’s hash or salt, and neither does the database', () =>
    fc.assert(
      fc.asyncProperty(fc.stringMatching(/^\d{4}$/), familyHistory, async (pin, history) => {
        const app = await startTestApp();
        await createPin(app, pin);
        await liveHistory(app, history);
        const { hash, salt } = storedRecord(app);
        const spellings = [hash, salt]
          .map((hex) => Buffer.from(hex, 'hex'))
          .flatMap((raw) => [raw, raw.toString('hex'), raw.toString('base64'), raw.join()]);
        const outputs = [backupBytes(app), backupText(app), csvText(app)];
        const everything = Buffer.concat(
          [...(await Promise.all(outputs)), app.database.toBytes()].map((one) => Buffer.from(one)),
        );

        expect(spellings.filter((spelling) => everything.includes(spelling))).toEqual([]);
      }),
      { numRuns: 8 },
    ));

  test('a restore touches neither the secure store nor whether this install has a PIN', async () => {
    const backup = fileOf(await backupBytes(await (await createFamily()).launch()));
    const [withPin, withoutPin] = [await startWithPin(), await startTestApp()];
    await tryWrongPins(withPin, 1);
    const record = storedRecord(withPin);
    for (const app of [withPin, withoutPin]) await restoreFile(app, backup);

    expect(storedRecord(withPin)).toEqual(record);
    expect(await loadPinLock(withPin)).toMatchObject({ triesLeft: 4 });
    expect(await loadHousehold(withPin)).toEqual({ pinSet: true, hasProfiles: true });
    expect(withoutPin.secrets.values.size).toBe(0);
    expect(withoutPin.database.dump().AppSettings).toMatchObject([{ pinSet: 0 }]);
  });
});
