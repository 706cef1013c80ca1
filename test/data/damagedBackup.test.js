import { gzipSync } from 'node:zlib';
import * as fc from 'fast-check';
import en from '../../src/i18n/locales/en.json';
import { addStudent, startTestApp } from '../support/testApp';
import { createFamily } from './support/family';
import { verdictOn } from './support/faults';
import { backupBytes, backupText, edited, fileOf, restoreFile } from './support/transfers';

const MEGABYTE = 2 ** 20;
const PHOTO = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 16, ...Buffer.from('JFIF')]);

let family, bytes, text;
beforeAll(async () => {
  family = await createFamily();
  bytes = await backupBytes(await family.launch());
  text = await backupText(await family.launch());
});

const withBitFlipped = (content, bit) =>
  content.map((byte, index) => (index === bit >> 3 ? byte ^ (1 << (bit & 7)) : byte));

// Stored without compression, so only the checksum can tell that Ana has become Anc.
function withNameGarbled() {
  const stored = gzipSync(text, { level: 0 });
  return withBitFlipped(stored, (stored.indexOf('"Ana"') + 3) * 8 + 1);
}

async function expectRefusal(file, cause) {
  const app = await family.launch();
  const before = app.database.dump();

  expect(await verdictOn(restoreFile(app, file))).toBe(`invalidBackup.${cause}`);
  expect(en.errors.invalidBackup).toHaveProperty(cause);
  expect(app.database.dump()).toEqual(before);
}

describe('Damaged backup', () => {
  test.each([
    ['an empty file', 'empty', () => ''],
    ['a backup cut in half', 'damaged', () => bytes.subarray(0, bytes.length / 2)],
    ['a backup one byte short', 'damaged', () => bytes.subarray(0, -1)],
    ['a backup’s first two bytes', 'damaged', () => bytes.subarray(0, 2)],
    ['a backup with one bit flipped', 'damaged', () => withBitFlipped(bytes, bytes.length * 4)],
    ['a flipped bit that leaves sound JSON', 'damaged', withNameGarbled],
    ['schemaVersion + 1', 'newer', () => gzipSync(edited(text, (b) => (b.schemaVersion += 1)))],
    ['a newer layout', 'newer', () => '{"format":"commaback-backup","schemaVersion":99}'],
    ['unpacked JSON cut in half', 'damaged', () => text.slice(0, text.length / 2)],
    ['unpacked JSON saved again as Latin-1', 'damaged', () => Buffer.from(text, 'latin1')],
    ['a photo', 'foreign', () => PHOTO],
    ['the answer history', 'foreign', () => '\ufeffProfile,Date,Time\r\n'],
    ['another app’s JSON', 'foreign', () => '{"schemaVersion":1,"profiles":[]}'],
    ['the JSON null', 'foreign', () => 'null'],
    ['another app’s gzipped JSON', 'foreign', () => gzipSync('{"decks":[]}')],
    ['gzipped text', 'foreign', () => gzipSync('Dear diary,')],
    ['a gzipped photo', 'foreign', () => gzipSync(PHOTO)],
  ])('%s is refused as %s', (_, cause, content) => expectRefusal(fileOf(content()), cause));

  test.each([
    ['a 1 GB video', 1024 * MEGABYTE],
    ['a file one byte over 32 MB', 32 * MEGABYTE + 1],
  ])('%s is refused as too large, unread', async (_, size) => {
    const read = jest.fn();
    await expectRefusal({ size, read }, 'tooLarge');
    expect(read).not.toHaveBeenCalled();
  });

  test('any damage to a compressed backup is refused, or restores exactly the original', async () => {
    const position = fc.noBias(fc.nat(2 ** 20));
    const damage = fc.oneof(
      position.map((bit) => (file) => withBitFlipped(file, bit % (file.length * 8))),
      // The gzip header, where some bits mean nothing.
      fc.nat(79).map((bit) => (file) => withBitFlipped(file, bit)),
      position.map((end) => (file) => file.subarray(0, end % file.length)),
      fc.tuple(position, fc.nat(8), fc.uint8Array()).map(([at, lost, gained]) => (file) => {
        const start = at % file.length;
        return Buffer.concat([file.subarray(0, start), gained, file.subarray(start + lost)]);
      }),
    );
    const { AppSettings, ...original } = (await family.launch()).database.dump();

    await fc.assert(
      fc.asyncProperty(damage, async (harm) => {
        const app = await startTestApp();
        await addStudent(app, { name: 'Theo' });
        const before = app.database.dump();
        const verdict = await verdictOn(restoreFile(app, fileOf(harm(bytes))));

        expect(verdict).toMatch(/^(accepted|invalidBackup\.\w+)$/);
        expect(app.database.dump()).toEqual({ ...before, ...(verdict === 'accepted' && original) });
      }),
      { numRuns: 150 },
    );
  });
});
