import { REFERENCE_STUDENT, simulateYear } from '../../scripts/simulatedYear';
import { BADGES } from '../../src/domain/badges';

// The reference figures are for a typical year. One student's luck moves them by a few percent.
const LUCK = 0.05;

describe('a year at 80% right and a goal of 10, stopping at the tick', () => {
  let year;
  beforeAll(async () => {
    year = await simulateYear(REFERENCE_STUDENT);
  });

  test('meets the goal every day, in 30 answers at most', () => {
    expect(year).toMatchObject({ goalDays: 365, longestRound: 30 });
  });

  test.each([
    ['seen', 820],
    ['mastered', 770],
    ['missesBackPercent', 97],
  ])('ends with %s at about %i', (figure, reference) => {
    expect(Math.abs(year[figure] - reference)).toBeLessThanOrEqual(LUCK * reference);
  });

  test('earns every badge: some in the first week, and some only after five months', () => {
    expect(Object.keys(year.badgeDays).sort()).toEqual(BADGES.map(({ id }) => id).sort());
    const days = Object.values(year.badgeDays);
    expect(days.filter((day) => day <= 7).length).toBeGreaterThanOrEqual(3);
    expect(days.filter((day) => day > 150).length).toBeGreaterThanOrEqual(3);
  });
});
