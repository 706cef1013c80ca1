import { DAY_MS, dayNumber, momentAt } from '../src/domain/dates';

/** The running time of day, moved so that today is `date`. */
export function clockStartingOn(date, clock) {
  const shiftMs = (dayNumber(date) - dayNumber(clock.now().date)) * DAY_MS;
  return { now: () => momentAt(clock.now().ms + shiftMs, -new Date().getTimezoneOffset()) };
}

/** A clock that moves only when told to. */
export function createManualClock(firstDate) {
  let ms, minutesAheadOfUtc;
  const clock = {
    now: () => momentAt(ms, minutesAheadOfUtc),
    set(date, time = '16:00:00', hoursAheadOfUtc = 0) {
      minutesAheadOfUtc = hoursAheadOfUtc * 60;
      ms = Date.parse(`${date}T${time}Z`) - minutesAheadOfUtc * 60_000;
    },
    advance(byMs) {
      ms += byMs;
    },
  };
  clock.set(firstDate);
  return clock;
}
