import { clamp } from './arithmetic';

export const ACTIVE_CAP_MS = 120_000;

export const startWatch = (ms) => ({ bankedMs: 0, runningSince: ms });

export function activeMs({ bankedMs, runningSince }, ms) {
  const runningMs = runningSince === null ? 0 : Math.max(0, ms - runningSince);
  return cappedMs(bankedMs + runningMs);
}

export const cappedMs = (ms) => clamp(Math.round(ms), 0, ACTIVE_CAP_MS);

/** The watch after the app comes to the front (running) or leaves it. */
export const switchWatch = (watch, isRunning, ms) => ({
  bankedMs: activeMs(watch, ms),
  runningSince: isRunning ? ms : null,
});
