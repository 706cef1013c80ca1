import { bank } from '../../src/content/bank';
import { readBackup } from '../../src/services/backup/restore';
import { createFamily } from './support/family';
import { verdictOn } from './support/faults';
import { backupText, edited, withUnknownQuestion } from './support/transfers';
import { WRONG_VALUES } from './support/wrongValues';

const DAMAGED = 'invalidBackup.damaged';
const TABLES = Object.keys(WRONG_VALUES);

let text, withLoneFirstRows;
beforeAll(async () => {
  text = await backupText(await (await createFamily()).launch());

  // No other row or question depends on these, so only a field's own rule can refuse its value.
  withLoneFirstRows = edited(withUnknownQuestion(text, 'agreement-999'), (backup) => {
    backup.profiles.rows.unshift(cellsLikeFirst('profiles', { id: 'spare' }));
    backup.cards.rows.unshift(cellsLikeFirst('cards', { questionId: 'spare' }));
    backup.dayLogs.rows.unshift(cellsLikeFirst('dayLogs', { date: '2027-01-01' }));
  });
});

const verdictAfter = (edit, json = text) => verdictOn(readBackup(Buffer.from(edited(json, edit))));

const inFirstRow = (table, changes) => (backup) => {
  const { columns, rows } = backup[table];
  for (const column in changes) rows[0][columns.indexOf(column)] = changes[column];
};

function firstRow(table) {
  const { columns, rows } = JSON.parse(text)[table];
  return Object.fromEntries(columns.map((column, index) => [column, rows[0][index]]));
}

const cellsLikeFirst = (table, changes) =>
  Object.entries(firstRow(table)).map(([column, cell]) => changes[column] ?? cell);

test('the backup is sound as it stands, and each of its fields has wrong values to try', async () => {
  const { format, schemaVersion, exportedAt, ...tables } = JSON.parse(text);

  expect(await verdictAfter(() => {})).toBe('accepted');
  expect(await verdictAfter(() => {}, withLoneFirstRows)).toBe('accepted');
  expect(Object.entries(tables).map(([table, { columns }]) => [table, columns])).toEqual(
    TABLES.map((table) => [table, Object.keys(WRONG_VALUES[table])]),
  );
});

test.each([
  ['schemaVersion', [undefined, null, 0, -1, '1', true]],
  ['exportedAt', [undefined, ...WRONG_VALUES.profiles.createdAt]],
])('a wrong %s is refused', async (field, values) => {
  for (const value of values) {
    const verdict = await verdictAfter((backup) => (backup[field] = value));
    expect({ value, verdict }).toEqual({ value, verdict: DAMAGED });
  }
});

describe.each(TABLES)('%s', (table) => {
  test.each(Object.entries(WRONG_VALUES[table]))('a wrong %s is refused', async (field, values) => {
    for (const value of [...values, {}, [firstRow(table)[field]]]) {
      const verdict = await verdictAfter(inFirstRow(table, { [field]: value }), withLoneFirstRows);
      expect({ value, verdict }).toEqual({ value, verdict: DAMAGED });
    }
  });

  test.each([
    ['is missing', (backup) => delete backup[table]],
    ['has no list of rows', (backup) => (backup[table].rows = {})],
    ['has its columns in another order', (backup) => backup[table].columns.reverse()],
    ['has a row that is null', (backup) => backup[table].rows.push(null)],
    ['has a row one cell short', (backup) => backup[table].rows[0].pop()],
    ['has a row one cell long', (backup) => backup[table].rows[0].push(0)],
    ['has one row twice', (backup) => backup[table].rows.push(backup[table].rows[0])],
  ])('a table that %s is refused', async (_, edit) => {
    expect(await verdictAfter(edit)).toBe(DAMAGED);
  });
});

describe('references', () => {
  test.each(TABLES.slice(1))('a row of %s whose profile is missing is refused', async (table) => {
    const stray = cellsLikeFirst(table, { id: table === 'answers' ? 99 : 'x', profileId: 'none' });
    expect(await verdictAfter((backup) => backup[table].rows.push(stray))).toBe(DAMAGED);
  });

  test.each(['cards', 'dayLogs'])('an answer with no row in %s is refused', async (table) => {
    expect(await verdictAfter((backup) => backup[table].rows.shift())).toBe(DAMAGED);
  });

  test('a backup with no profile is refused as empty', async () => {
    const emptyAll = (backup) => TABLES.forEach((table) => (backup[table].rows = []));
    expect(await verdictAfter(emptyAll)).toBe('invalidBackup.empty');
  });
});

describe('fields that contradict each other', () => {
  test.each([
    ['cards', { timesSeen: 2, timesMissed: 3 }],
    ['cards', { lastAnsweredDate: '2027-03-04', dueDate: '2027-03-04' }],
    ['dayLogs', { answered: 5, correct: 6 }],
    ['dayLogs', { answered: 5, distinctAnswered: 6 }],
    ['dayLogs', { answered: 5, newAnswered: 3, reviewsAnswered: 3 }],
    ['answers', { date: '2027-03-02', answeredAt: '2027-03-01T16:00:00.000+00:00' }],
    ['goals', { type: 'skillMastery', skillId: null }],
    ['goals', { type: 'skillMastery', skillId: 'commas', target: 101 }],
    ['goals', { type: 'skillMastery', skillId: 'spelling' }],
    ['goals', { type: 'level', skillId: 'commas' }],
  ])('%s with %j are refused', async (table, changes) => {
    expect(await verdictAfter(inFirstRow(table, changes))).toBe(DAMAGED);
  });

  test.each([
    ['another skill', () => ({ skillId: 'run-ons' })],
    ['the key marked wrong', ({ correctIndex }) => ({ chosenIndex: correctIndex, correct: false })],
    ['a choice past the last', ({ choices }) => ({ chosenIndex: choices.length, correct: false })],
  ])('an answer to a known question with %s is refused', async (_, changesFor) => {
    const question = bank.byId.get(firstRow('answers').questionId);
    expect(await verdictAfter(inFirstRow('answers', changesFor(question)))).toBe(DAMAGED);
  });
});

test.each([
  ['cards', { box: 5 }],
  ['answers', { msTaken: 0 }],
  ['answers', { msTaken: 120_000 }],
  ['profiles', { name: '🦊'.repeat(20), xp: 9_000_000, level: 423, streak: 2500 }],
  ['badges', { badgeId: 'from-another-release' }],
])('%s with %j are accepted, as years of use can give', async (table, changes) => {
  expect(await verdictAfter(inFirstRow(table, changes))).toBe('accepted');
});
