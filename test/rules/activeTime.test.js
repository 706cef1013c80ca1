import * as fc from 'fast-check';
import { activeMs, startWatch, switchWatch } from '../../src/domain/activeTime';

test.each([
  [7000, 7000],
  [120_000, 120_000],
  [120_001, 120_000],
  [86_400_000, 120_000],
])('%i ms on screen counts as %i', (elapsed, counted) => {
  expect(activeMs(startWatch(500), 500 + elapsed)).toBe(counted);
});

test('a clock set back takes away no time that was already counted', () => {
  const resumed = switchWatch(switchWatch(startWatch(0), false, 4000), true, 60_000);
  expect(activeMs(resumed, 10_000)).toBe(4000);
});

test('only time in the foreground counts, however often the app comes and goes', () => {
  const spells = fc.array(fc.record({ isInFront: fc.boolean(), ms: fc.nat(50_000) }));
  fc.assert(
    fc.property(spells, (history) => {
      let watch = startWatch(0);
      let now = 0;
      let inFront = 0;
      for (const { isInFront, ms } of history) {
        watch = switchWatch(watch, isInFront, now);
        now += ms;
        if (isInFront) inFront += ms;
      }
      expect(activeMs(watch, now)).toBe(Math.min(inFront, 120_000));
    }),
  );
});
