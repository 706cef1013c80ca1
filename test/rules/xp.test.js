import * as fc from 'fast-check';
import { levelAt, levelProgress, xpForAnswer } from '../../src/domain/xp';

test('a right answer earns 10 XP and a miss 3', () => {
  expect([xpForAnswer(true), xpForAnswer(false)]).toEqual([10, 3]);
});

test('everyone starts at level 1', () => {
  expect(levelProgress(0)).toEqual({ level: 1, nextLevelXp: 300, fill: 0 });
});

test.each([
  [2, 300],
  [3, 600],
  [4, 1000],
  [5, 1500],
  [10, 5500],
  [50, 127_500],
])('level %i starts at %i XP', (level, xp) => {
  expect([levelAt(xp - 1), levelAt(xp)]).toEqual([level - 1, level]);
});

test.each([
  [150, { level: 1, nextLevelXp: 300, fill: 0.5 }],
  [300, { level: 2, nextLevelXp: 600, fill: 0 }],
  [900, { level: 3, nextLevelXp: 1000, fill: 0.75 }],
])('at %i XP the bar runs from this level to the next', (xp, expected) => {
  expect(levelProgress(xp)).toEqual(expected);
});

test('any gain moves the bar or the level forward, and the bar is never full', () => {
  fc.assert(
    fc.property(fc.nat(2_000_000), fc.integer({ min: 1, max: 500 }), (xp, gain) => {
      const before = levelProgress(xp);
      const after = levelProgress(xp + gain);
      expect(after.level + after.fill).toBeGreaterThan(before.level + before.fill);
      expect(Math.floor(after.fill)).toBe(0);
    }),
  );
});
