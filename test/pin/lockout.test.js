import { scryptAsync } from '@noble/hashes/scrypt.js';
import * as fc from 'fast-check';
import { cappedLockEnd, lockAfterFailure, lockStatus } from '../../src/domain/pinLock';
import { loadPinLock, tryPin } from '../../src/services/pin';
import { memorySecrets, startTestApp } from '../support/testApp';
import { PIN, startWithPin, storedRecord, tryWrongPins, WRONG_PIN } from './pinApp';

const YEAR_MS = 365 * 86_400_000;

let secretsAfterFourTries;
beforeAll(async () => {
  const app = await startWithPin();
  await tryWrongPins(app, 4);
  secretsAfterFourTries = app.secrets.values;
});

// A relaunch, in which only the secure store can know of the earlier tries.
async function launchAfterFourWrongTries() {
  const secrets = memorySecrets();
  for (const [key, value] of secretsAfterFourTries) await secrets.write(key, value);
  return startTestApp({ secrets });
}

const secondsLocked = async (app) => (await loadPinLock(app)).secondsLocked;

test('Lockout: four wrong PINs, a forced quit, one more, and then the clock goes back a year', async () => {
  const app = await launchAfterFourWrongTries();
  expect(await loadPinLock(app)).toEqual({ triesLeft: 1, secondsLocked: 0 });
  expect(await tryPin(app, WRONG_PIN)).toBe(false);
  expect(await secondsLocked(app)).toBe(60);

  app.clock.advance(-YEAR_MS);
  expect(await secondsLocked(app)).toBe(60);
  expect(await tryPin(app, PIN)).toBe(false);

  app.clock.advance(60_000);
  expect(await tryPin(await startTestApp(app), PIN)).toBe(true);
});

test('a lock lasts 60 seconds across restarts, and tries during it neither open nor extend it', async () => {
  const app = await launchAfterFourWrongTries();
  await tryPin(app, WRONG_PIN);

  app.clock.advance(59_999);
  const relaunched = await startTestApp(app);
  await tryWrongPins(relaunched, 6);
  expect(await tryPin(relaunched, PIN)).toBe(false);
  expect(await secondsLocked(relaunched)).toBe(1);

  app.clock.advance(1);
  expect(await loadPinLock(relaunched)).toEqual({ triesLeft: 5, secondsLocked: 0 });
  await tryWrongPins(relaunched, 5);
  expect(await secondsLocked(relaunched)).toBe(60);
});

test('the right PIN on the fifth try opens, and gives all five tries back', async () => {
  const app = await launchAfterFourWrongTries();

  expect(await tryPin(app, PIN)).toBe(true);
  expect(await loadPinLock(app)).toEqual({ triesLeft: 5, secondsLocked: 0 });
});

test('a failed try is saved before its result shows, however slow the store', async () => {
  const app = await startWithPin();
  const { write } = app.secrets;
  let finishWrite;
  const writeMayFinish = new Promise((resolve) => (finishWrite = resolve));
  app.secrets.write = (...entry) => writeMayFinish.then(() => write(...entry));

  const triesSavedAtResult = tryPin(app, WRONG_PIN).then(() => storedRecord(app).failedTries);
  // The store stays busy for twice as much hashing as the try has to do.
  const { salt, scrypt } = storedRecord(app);
  for (const pin of [PIN, WRONG_PIN]) await scryptAsync(pin, salt, scrypt);
  finishWrite();
  expect(await triesSavedAtResult).toBe(1);
});

test('tries sent all at once are each counted', async () => {
  const app = await startWithPin();
  const guesses = ['0000', '4680', '0469', '1468', '8640', PIN];

  expect(await Promise.all(guesses.map((pin) => tryPin(app, pin)))).toEqual(Array(6).fill(false));
  expect(await secondsLocked(app)).toBe(60);
});

test('whatever the clock does, a lock is over 60 seconds after it was last looked at', () => {
  const instant = fc.integer({ min: 0, max: 100 * YEAR_MS });
  fc.assert(
    fc.property(instant, fc.array(instant, { minLength: 1 }), (lockedAt, readings) => {
      let lock = lockAfterFailure({ failedTries: 4 }, lockedAt);
      for (const nowMs of readings) {
        lock = { ...lock, lockUntil: cappedLockEnd(lock, nowMs) };
        expect(lockStatus(lock, nowMs).secondsLocked).toBeLessThanOrEqual(60);
        expect(lockStatus(lock, nowMs + 60_000).secondsLocked).toBe(0);
      }
    }),
  );
});
