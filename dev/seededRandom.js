import { xoroshiro128plus } from 'pure-rand';

export function seededRandom(seed) {
  const generator = xoroshiro128plus(seed);
  // Neighboring seeds start out alike until the generator has jumped.
  generator.unsafeJump();
  return () => (generator.unsafeNext() >>> 0) / 2 ** 32;
}
