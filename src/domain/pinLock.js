export const PIN_LENGTH = 4;

const TRIES_BEFORE_LOCK = 5;
const LOCK_MS = 60_000;

export const UNLOCKED = { failedTries: 0, lockUntil: null };

export const lockAfterFailure = ({ failedTries }, nowMs) =>
  failedTries + 1 >= TRIES_BEFORE_LOCK
    ? { failedTries: 0, lockUntil: nowMs + LOCK_MS }
    : { failedTries: failedTries + 1, lockUntil: null };

/** A clock that was set back must not stretch a lock past its full length. */
export const cappedLockEnd = ({ lockUntil }, nowMs) =>
  lockUntil === null ? null : Math.min(lockUntil, nowMs + LOCK_MS);

export const lockStatus = ({ failedTries, lockUntil }, nowMs) => ({
  triesLeft: TRIES_BEFORE_LOCK - failedTries,
  secondsLocked: lockUntil === null ? 0 : Math.max(0, Math.ceil((lockUntil - nowMs) / 1000)),
});
