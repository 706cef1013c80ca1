import { gzipSync } from 'fflate';
import { playRound } from '../../dev/simulatedStudent';
import { sumOf } from '../../src/domain/arithmetic';
import { pickBackupBytes, readBackup } from '../../src/services/backup/restore';
import { loadDashboard } from '../../src/services/dashboard';
import { loadProgress } from '../../src/services/progress';
import { addStudent, startTestApp } from '../support/testApp';
import { createFamily } from './support/family';
import { verdictOn } from './support/faults';
import {
  backupBytes,
  backupText,
  csvRows,
  csvText,
  fileOf,
  restoreFile,
  withUnknownQuestion,
} from './support/transfers';

let family, text;
beforeAll(async () => {
  family = await createFamily();
  text = await backupText(await family.launch());
});

async function expectToRestore(content) {
  const app = await startTestApp({ clock: (await family.launch()).clock });
  await restoreFile(app, fileOf(content));
  expect(await backupText(app)).toBe(text);
}

const packedAs = (filename) => gzipSync(Buffer.from(text), { filename });

test('the confirmation has the backup’s local date, its profiles and their answer counts', async () => {
  const app = await family.launch();
  await addStudent(app, { name: 'Ana' });
  app.clock.set('2027-03-09', '23:30:00', -8);

  expect((await readBackup(await backupBytes(app))).summary).toMatchObject({
    date: '2027-03-09',
    profiles: [
      { name: 'Ana', answers: 8 },
      { name: 'Zoë', answers: 7 },
      { name: 'Ana', answers: 0 },
    ],
  });
});

test.each([
  ['unpacked by a browser', () => text],
  ['saved again with a byte-order mark and a last line break', () => `\ufeff${text}\r\n`],
  ['indented by a JSON viewer', () => JSON.stringify(JSON.parse(text), null, 2)],
  ['unpacked and then packed by another program', () => packedAs('backup.json')],
])('a backup %s restores', (_, content) => expectToRestore(content()));

// Files are read in slices whose sizes are powers of two.
describe('the edge of a slice', () => {
  test('can fall inside a letter', () =>
    expectToRestore(' '.repeat(2 ** 20 - 1 - text.indexOf('ë')) + text));

  test('can fall anywhere in the gzip trailer', async () => {
    const sizeWithoutName = packedAs('x').length - 1;
    for (let overhang = 0; overhang <= 9; overhang += 1) {
      await expectToRestore(packedAs('x'.repeat(2 ** 16 + overhang - sizeWithoutName)));
    }
  });
});

describe('picking a file', () => {
  const pickWith = (pick, clearLeftovers = async () => {}) =>
    pickBackupBytes({ files: { pick, clearLeftovers } });
  const fail = () => Promise.reject(new Error('The provider is offline'));

  test('a cancelled picker gives nothing to restore', async () => {
    expect(await pickWith(async () => null)).toBeNull();
  });

  test.each([
    ['fetched', fail],
    ['read', async () => ({ size: 900, read: fail })],
  ])('a file that can’t be %s says so, and is not called invalid', async (_, pick) => {
    expect(await verdictOn(pickWith(pick))).toBe('unreadableFile');
  });

  test('a copy that can’t be cleared away is still read', async () => {
    expect(Buffer.from(await pickWith(async () => fileOf(text), fail)).toString()).toBe(text);
  });
});

describe('a question id that the bank lacks', () => {
  const UNKNOWN = 'agreement-999';
  let app, original;
  beforeEach(async () => {
    [app, original] = [await family.launch(), await family.launch()];
    await restoreFile(app, fileOf(withUnknownQuestion(text, UNKNOWN)));
  });

  test('is kept, also in the next backup', async () => {
    expect(app.database.dump().CardState[0].questionId).toBe(UNKNOWN);
    expect(await backupText(app)).toBe(withUnknownQuestion(text, UNKNOWN));
  });

  test('is skipped by rings and rounds', async () => {
    app.clock.set('2027-06-01');
    const cards = app.database.query('SELECT * FROM CardState WHERE profileId = ?', [family.ana]);
    const known = cards.length - 1;
    const { skills, status } = await loadProgress(app, family.ana);
    expect([sumOf(skills, 'seen'), sumOf(skills, 'due'), status.due]).toEqual(Array(3).fill(known));

    const phases = (await playRound(app, family.ana)).map(({ answer }) => answer.phase);
    expect(phases).toEqual([...Array(known).fill('review'), ...Array(5).fill('new')]);
  });

  test('still counts in the dashboard', async () => {
    const { weeks, weakestSkills } = await loadDashboard(original, family.ana);
    expect(weeks.at(-1).answered).toBe(8);
    expect(await loadDashboard(app, family.ana)).toMatchObject({ weeks, weakestSkills });
  });

  test('still has its row in the CSV', async () => {
    const [first, ...others] = csvRows(await csvText(original));
    expect(csvRows(await csvText(app))).toEqual([
      { ...first, Question: UNKNOWN, Tier: '', 'Chosen answer': '', 'Right answer': '' },
      ...others,
    ]);
  });
});
