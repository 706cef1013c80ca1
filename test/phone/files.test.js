import fs from 'node:fs';
import { getDocumentAsync } from 'expo-document-picker';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { files } from '../../src/device/files';
import { File, Paths, startWithEmptyCache } from './support/diskFileSystem';
import { scratchFolder } from './support/expoCli';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => require('./support/diskFileSystem'));
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

const cache = scratchFolder('cache');

const backupOf = (...chunks) => ({
  name: 'backup.json.gz',
  mimeType: 'application/gzip',
  chunks: chunks.map((bytes) => Uint8Array.from(bytes)),
});

// As on both platforms, the picker answers with a copy that it leaves in the cache.
function chooseInPicker(bytes) {
  const copy = new File(Paths.cache, 'DocumentPicker', '5f1c.bin');
  copy.create({ intermediates: true });
  copy.write(Uint8Array.from(bytes));
  const asset = { uri: copy.uri, name: 'attachment.bin', lastModified: 0 };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
}

let shared;

beforeEach(() => {
  jest.resetAllMocks();
  startWithEmptyCache(cache);
  shared = [];
  shareAsync.mockImplementation(async (uri, { mimeType }) => {
    shared.push({ uri, mimeType, bytes: [...(await new File(uri).bytes())] });
  });
});

test.each([true, false])('canShare is %s when the system says so', async (isAvailable) => {
  isAvailableAsync.mockResolvedValue(isAvailable);
  expect(await files.canShare()).toBe(isAvailable);
});

test('the share sheet gets the whole file, from the cache, with its name and type', async () => {
  await files.share(backupOf([1, 2], [3], [4, 5]));
  expect(shared).toEqual([
    {
      uri: `${Paths.cache.uri}/exports/backup.json.gz`,
      mimeType: 'application/gzip',
      bytes: [1, 2, 3, 4, 5],
    },
  ]);
});

test('a second export under the same name holds nothing of the first', async () => {
  await files.share(backupOf([1, 2, 3]));
  await files.share(backupOf([9]));
  expect(shared[1].bytes).toEqual([9]);
});

test('a share sheet’s failure reaches the caller', async () => {
  shareAsync.mockRejectedValue(new Error('Another share is in progress'));
  await expect(files.share(backupOf([1]))).rejects.toThrow('in progress');
});

test('a file of any type can be picked, and has a size even if the picker gives none', async () => {
  chooseInPicker([7, 8, 9]);
  const picked = await files.pick();
  expect(getDocumentAsync.mock.calls).toEqual([[{ type: '*/*' }]]);
  expect(picked.size).toBe(3);
  expect([...(await picked.read())]).toEqual([7, 8, 9]);
});

test('cancelling the picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pick()).toBeNull();
});

test('exports and picked copies are cleared, and nothing else is', async () => {
  new File(Paths.cache, 'font.ttf').create();
  await files.share(backupOf([1]));
  chooseInPicker([2]);
  expect(fs.readdirSync(cache)).toHaveLength(3);

  await files.clearLeftovers();
  expect(fs.readdirSync(cache)).toEqual(['font.ttf']);
});

test('clearing succeeds when there is nothing to clear', async () => {
  await expect(files.clearLeftovers()).resolves.toBeUndefined();
});
