import * as fc from 'fast-check';
import {
  addDays,
  dateOfStamp,
  dayNumber,
  isCalendarDate,
  momentAt,
  timeOfStamp,
  weekOf,
} from '../../src/domain/dates';
import { anyDate } from './samples';

describe('adding days', () => {
  test.each([
    ['the end of a month', '2027-01-31', 1, '2027-02-01'],
    ['the end of a year', '2026-12-31', 1, '2027-01-01'],
    ['a leap day', '2028-02-28', 1, '2028-02-29'],
    ['a February without one, backward', '2027-03-01', -1, '2027-02-28'],
    ['the short day of spring', '2027-03-13', 2, '2027-03-15'],
    ['the long day of fall', '2026-11-01', 1, '2026-11-02'],
    ['the longest interval', '2026-11-01', 80, '2027-01-20'],
  ])('crosses %s', (_, date, days, expected) => {
    expect(addDays(date, days)).toBe(expected);
  });

  test('can be undone, and keeps text order the same as time order', () => {
    fc.assert(
      fc.property(anyDate, fc.integer({ min: 1, max: 4000 }), (date, days) => {
        const later = addDays(date, days);
        expect(later > date).toBe(true);
        expect(dayNumber(later) - dayNumber(date)).toBe(days);
        expect(addDays(later, -days)).toBe(date);
      }),
    );
  });
});

describe('a calendar date', () => {
  test('is any real day', () => {
    fc.assert(fc.property(anyDate, (date) => void expect(isCalendarDate(date)).toBe(true)));
  });

  test.each(['2027-02-29', '2027-04-31', '2027-13-01', '2027-3-1', '2027-03-01T00:00', ''])(
    'is not "%s"',
    (text) => expect(isCalendarDate(text)).toBe(false),
  );
});

describe('a week', () => {
  test.each([
    ['2027-03-01', '2027-03-01', '2027-03-07'],
    ['2027-03-07', '2027-03-01', '2027-03-07'],
    ['2027-01-01', '2026-12-28', '2027-01-03'],
  ])('around %s runs from %s to %s', (date, monday, sunday) => {
    const week = weekOf(date);
    expect([week[0], week.at(-1)]).toEqual([monday, sunday]);
  });

  test('always runs Monday to Sunday and holds its date', () => {
    fc.assert(
      fc.property(anyDate, (date) => {
        const week = weekOf(date);
        expect(week).toContain(date);
        expect(week.map((each) => new Date(each).getUTCDay())).toEqual([1, 2, 3, 4, 5, 6, 0]);
      }),
    );
  });
});

describe('a clock reading', () => {
  test.each([
    ['Los Angeles', -480, '2027-03-01', '2027-03-01T19:00:00.000-08:00'],
    ['St. John’s', -210, '2027-03-01', '2027-03-01T23:30:00.000-03:30'],
    ['London', 0, '2027-03-02', '2027-03-02T03:00:00.000+00:00'],
    ['Kathmandu', 345, '2027-03-02', '2027-03-02T08:45:00.000+05:45'],
  ])('has the local date in %s', (_, minutesAhead, date, stamp) => {
    const ms = Date.UTC(2027, 2, 2, 3);
    expect(momentAt(ms, minutesAhead)).toEqual({ ms, date, stamp });
  });

  test('gives its local date and time back', () => {
    const stamp = '2027-03-01T23:59:50.000-08:00';
    expect([dateOfStamp(stamp), timeOfStamp(stamp)]).toEqual(['2027-03-01', '23:59:50']);
  });

  test('keeps the instant in every time zone', () => {
    const instants = fc.integer({ min: 1e12, max: 4e12 });
    fc.assert(
      fc.property(instants, fc.integer({ min: -48, max: 56 }), (ms, quarterHours) => {
        expect(Date.parse(momentAt(ms, 15 * quarterHours).stamp)).toBe(ms);
      }),
    );
  });
});
