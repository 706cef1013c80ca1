import fs from 'node:fs';
import { bank } from '../../src/content/bank';
import { BUILD_TIMEOUT_MS, exportBundles, scratchFolder } from './support/expoCli';

const HERMES_MAGIC = 'c61fbc03c103191f';
const MOST_ANDROID_BYTES = 3_810_000;

const folder = scratchFolder('hermes');
let bundles;

beforeAll(async () => {
  bundles = await exportBundles(folder);
}, BUILD_TIMEOUT_MS);

test.each(['android', 'ios'])(
  'the %s bundle is Hermes bytecode with the whole bank',
  (platform) => {
    const bytes = fs.readFileSync(bundles[platform]);
    expect(bytes.toString('hex', 0, 8)).toBe(HERMES_MAGIC);
    expect(bank.questions.map(({ id }) => id).filter((id) => !bytes.includes(id))).toEqual([]);
  },
);

test('the Android bundle is under 3.81 MB', () => {
  expect(fs.statSync(bundles.android).size).toBeLessThan(MOST_ANDROID_BYTES);
});
