// A date is a local calendar day, 'YYYY-MM-DD'. Arithmetic runs in UTC, where no day is short or long.
export const DAY_MS = 86_400_000;
const MINUTE_MS = 60_000;

export const dayNumber = (date) => Date.parse(date) / DAY_MS;

export const addDays = (date, days) =>
  new Date((dayNumber(date) + days) * DAY_MS).toISOString().slice(0, 10);

export const isCalendarDate = (text) =>
  /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(dayNumber(text)) && addDays(text, 0) === text;

/** The seven dates, Monday to Sunday, of the week that holds `date`. */
export function weekOf(date) {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return Array.from({ length: 7 }, (_, day) => addDays(date, day - daysSinceMonday));
}

/** One reading of the clock: the instant, its local date, and a stamp that keeps the local time. */
export function momentAt(ms, minutesAheadOfUtc) {
  const local = new Date(ms + minutesAheadOfUtc * MINUTE_MS).toISOString().slice(0, -1);
  const offset = new Date(Math.abs(minutesAheadOfUtc) * MINUTE_MS).toISOString().slice(11, 16);
  const stamp = `${local}${minutesAheadOfUtc < 0 ? '-' : '+'}${offset}`;
  return { ms, date: dateOfStamp(stamp), stamp };
}

export const dateOfStamp = (stamp) => stamp.slice(0, 10);

export const timeOfStamp = (stamp) => stamp.slice(11, 19);
