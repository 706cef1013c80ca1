// The phone's own file adapter, over stand-ins for the Expo modules that it calls.
import { gunzipSync } from 'node:zlib';
import * as fc from 'fast-check';
import { playRound } from '../../dev/simulatedStudent';
import { files } from '../../src/device/files';
import { exportFileName } from '../../src/domain/fileNames';
import { buildBackup } from '../../src/services/backup/build';
import { buildHistoryCsv } from '../../src/services/history';
import { shareFile } from '../../src/services/sharing';
import { loadHousehold } from '../../src/services/startup';
import { addStudent, startTestApp } from '../support/testApp';
import { phone, resetPhone } from './support/expoFiles';
import { createFamily } from './support/family';
import { verdictOn } from './support/faults';
import { backupBytes, csvRows, restorePicked } from './support/transfers';

jest.mock('expo-document-picker', () => require('./support/expoFiles'));
jest.mock('expo-file-system', () => require('./support/expoFiles'));
jest.mock('expo-sharing', () => require('./support/expoFiles'));

const SAFE_NAME = /^commaback-[a-z0-9-]{1,80}\.(csv|json\.gz)$/;

let app;
beforeEach(async () => {
  resetPhone();
  app = await startTestApp({ files });
});

const sharedNames = () => phone.sharedPaths.map((path) => path.replace('cache/exports/', ''));

// As an app that reads its file some time after the share sheet has closed would find them.
const sharedContents = () => phone.sharedPaths.map((path) => phone.cache.get(path));

test('Renamed backup: “backup (1).bin”, of unknown type, can be picked and restores', async () => {
  const oldPhone = await (await createFamily()).launch();
  phone.fileToPick = { name: 'backup (1).bin', bytes: await backupBytes(oldPhone) };
  await restorePicked(app);

  const { AppSettings, ...studentData } = oldPhone.database.dump();
  expect(app.database.dump()).toMatchObject(studentData);
  expect(phone.cache.size).toBe(0);
});

test('the copy of a refused file does not linger in the cache', async () => {
  phone.fileToPick = { name: 'film.mp4', mimeType: 'video/mp4', bytes: Buffer.alloc(2 ** 26) };

  expect(await verdictOn(restorePicked(app))).toBe('invalidBackup.tooLarge');
  expect(phone.cache.size).toBe(0);
});

describe('File names', () => {
  test.each(['A/B', '姚明'])(
    'exports for %s have safe names and the real one inside',
    async (name) => {
      const profileId = await addStudent(app, { name });
      await playRound(app, profileId, { answers: 1 });
      await shareFile(app, await buildHistoryCsv(app, { profileId }));
      const [csv] = sharedContents();
      await shareFile(app, await buildBackup(app));

      expect(sharedNames()).toEqual(Array(2).fill(expect.stringMatching(SAFE_NAME)));
      expect(csvRows(csv.toString())).toMatchObject([{ Profile: name }]);
      expect(JSON.parse(gunzipSync(sharedContents()[1])).profiles.rows[0]).toContain(name);
    },
  );

  test('a name tells what the file is, whose it is and its local date', async () => {
    const profileId = await addStudent(app, { name: 'Zoë O’Neil' });
    app.clock.set('2027-03-09', '23:30:00', -8);
    const built = [buildBackup(app), buildHistoryCsv(app), buildHistoryCsv(app, { profileId })];

    expect((await Promise.all(built)).map(({ name }) => name)).toEqual([
      'commaback-backup-2027-03-09.json.gz',
      'commaback-answers-2027-03-09.csv',
      'commaback-answers-zoe-o-neil-2027-03-09.csv',
    ]);
  });

  test('any profile name gives a safe file name', () => {
    const unit = fc.oneof(
      fc.constantFrom(...'/\\:*?"<>|.% \0'),
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    );
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 20 }), (name) => {
        expect(exportFileName(['answers', name, '2027-03-01'], 'csv')).toMatch(SAFE_NAME);
      }),
    );
  });
});

describe('exports in the cache', () => {
  test('outlast the next export, since the receiver may still be reading, and go at launch', async () => {
    const exports = [await buildBackup(app), await buildHistoryCsv(app)];
    for (const file of exports) await shareFile(app, file);
    expect(sharedContents()).toEqual(exports.map(({ chunks }) => Buffer.concat(chunks)));

    await startTestApp(app);
    expect(phone.cache.size).toBe(0);
  });

  test('are not written where sharing is unavailable', async () => {
    phone.canShare = false;

    expect(await verdictOn(shareFile(app, await buildBackup(app)))).toBe('cannotShare');
    expect(phone.cache.size).toBe(0);
  });

  test('don’t stop a launch when they can’t be cleared', async () => {
    await addStudent(app);
    const clearLeftovers = () => Promise.reject(new Error('The folder is in use'));
    const relaunched = await startTestApp({ ...app, files: { clearLeftovers } });

    expect(await loadHousehold(relaunched)).toMatchObject({ hasProfiles: true });
  });
});
