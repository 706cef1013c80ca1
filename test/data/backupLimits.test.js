import { gzipSync } from 'node:zlib';
import { startTestApp } from '../support/testApp';
import { createFamily } from './support/family';
import { verdictOn } from './support/faults';
import { backupText, fileOf, restoreFile } from './support/transfers';

let text;
beforeAll(async () => {
  text = await backupText(await (await createFamily()).launch());
});

// Trailing spaces change a backup's size and nothing else.
function paddedTo(megabytes) {
  const padded = Buffer.alloc(megabytes * 2 ** 20, ' ');
  padded.write(text);
  return padded;
}

const packed = (content) => gzipSync(content, { level: 1 });

test.each([
  ['32 MB as picked', () => paddedTo(32)],
  ['128 MB unpacked', () => packed(paddedTo(128))],
])('a backup of exactly %s restores', async (_, content) => {
  const app = await startTestApp();
  await restoreFile(app, fileOf(content()));

  expect(app.database.dump().Answer).toHaveLength(15);
});

test('a backup is refused as too large as soon as it has unpacked past 128 MB', async () => {
  const app = await startTestApp();
  // A reader that went on to the missing end would call it damaged instead.
  const endless = fileOf(packed(paddedTo(129)).subarray(0, -100));

  expect(await verdictOn(restoreFile(app, endless))).toBe('invalidBackup.tooLarge');
  expect(app.database.dump().Profile).toEqual([]);
});
