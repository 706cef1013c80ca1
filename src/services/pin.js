import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import * as v from 'valibot';
import { cappedLockEnd, lockAfterFailure, lockStatus, UNLOCKED } from '../domain/pinLock';
import { createQueue } from '../domain/queue';
import { Refusal } from '../domain/refusal';

const RECORD_KEY = 'parent-pin';

// The most that Hermes hashes in under a second. Stored with each hash, so it can rise later.
const SCRYPT = { N: 2 ** 12, r: 8, p: 1, dkLen: 32 };

const hex = v.pipe(v.string(), v.hexadecimal());
const RECORD = v.object({
  hash: hex,
  salt: hex,
  scrypt: v.record(v.string(), v.number()),
  failedTries: v.number(),
  lockUntil: v.nullable(v.number()),
});

const enqueue = createQueue();

// Tries run one at a time so that each is counted, and any failure leaves parent mode locked.
const guarded = (work) =>
  enqueue(work).catch(() => {
    throw new Refusal('pinUnavailable');
  });

const writeRecord = (secrets, record) => secrets.write(RECORD_KEY, JSON.stringify(record));

async function readRecord({ secrets, clock }) {
  const stored = v.parse(RECORD, JSON.parse(await secrets.read(RECORD_KEY)));
  const record = { ...stored, lockUntil: cappedLockEnd(stored, clock.now().ms) };
  if (record.lockUntil !== stored.lockUntil) await writeRecord(secrets, record);
  return record;
}

const equalInConstantTime = (a, b) =>
  a.reduce((difference, byte, index) => difference | (byte ^ b[index]), a.length ^ b.length) === 0;

// In line with the tries, since one that overlapped it would write the old record back.
export const storePin = ({ secrets, crypto }, pin) =>
  enqueue(async () => {
    const salt = crypto.randomBytes(16);
    const hash = await scryptAsync(pin, salt, SCRYPT);
    const record = { hash: bytesToHex(hash), salt: bytesToHex(salt), scrypt: SCRYPT, ...UNLOCKED };
    await writeRecord(secrets, record);
  });

/** First run. Overwrites any record that an earlier install left in the secure store. */
export async function createPin(app, pin) {
  if (await app.repository.settings.isPinSet()) throw new Error('This install already has a PIN');
  await storePin(app, pin);
  await app.repository.transaction((stores) => stores.settings.markPinSet());
}

export const loadPinLock = (app) =>
  guarded(async () => lockStatus(await readRecord(app), app.clock.now().ms));

/** Whether `pin` opens parent mode. During a lockout no PIN does. */
export const tryPin = (app, pin) =>
  guarded(async () => {
    const record = await readRecord(app);
    const nowMs = app.clock.now().ms;
    if (lockStatus(record, nowMs).secondsLocked > 0) return false;

    // Counted as wrong first, so neither a forced quit nor a failing store gives a free guess.
    await writeRecord(app.secrets, { ...record, ...lockAfterFailure(record, nowMs) });
    const hash = await scryptAsync(pin, hexToBytes(record.salt), record.scrypt);
    const isRight = equalInConstantTime(hash, hexToBytes(record.hash));
    if (isRight) await writeRecord(app.secrets, { ...record, ...UNLOCKED });
    return isRight;
  });
