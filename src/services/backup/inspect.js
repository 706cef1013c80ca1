import * as v from 'valibot';
import { dateOfStamp } from '../../domain/dates';
import { SCHEMA_VERSION } from '../../storage/migrations';
import { TABLES } from '../../storage/tables';
import { createPacer, inSlices } from '../pacing';
import { BACKUP_MARK, invalidBackup } from './format';
import { ROW_RULES, stamp } from './rowRules';

const SLICE_ROWS = 1000;

function insist(isTrue, cause = 'damaged') {
  if (!isTrue) throw invalidBackup(cause);
}

function checkOutline(backup) {
  insist(backup?.format === BACKUP_MARK, 'foreign');
  insist(
    backup.schemaVersion === SCHEMA_VERSION,
    backup.schemaVersion > SCHEMA_VERSION ? 'newer' : 'damaged',
  );
  insist(v.is(stamp, backup.exportedAt));
  for (const [table, { columns }] of Object.entries(TABLES)) {
    insist(JSON.stringify(backup[table]?.columns) === JSON.stringify(columns));
    insist(Array.isArray(backup[table].rows));
  }
  insist(backup.profiles.rows.length > 0, 'empty');
}

/** Hands `visit(table, rows)` all of a backup's rows, owners first, without freezing the screen. */
export async function eachSliceOfRows(backup, visit, onProgress) {
  const tables = Object.keys(TABLES);
  const total = tables.reduce((sum, table) => sum + backup[table].rows.length, 0);
  const advance = createPacer(total, onProgress);
  for (const table of tables) {
    await inSlices(backup[table].rows, SLICE_ROWS, (rows) => visit(table, rows), advance);
  }
}

function checkedRow(table, cells, keysByTable) {
  const { columns } = TABLES[table];
  const { shape, identify, refersTo } = ROW_RULES[table];
  insist(Array.isArray(cells) && cells.length === columns.length);
  const row = {};
  columns.forEach((column, index) => (row[column] = cells[index]));
  // The forms' rules tidy text before they judge it, but a cell is stored as it stands.
  const { success, output } = v.safeParse(shape, row);
  insist(success && columns.every((column) => output[column] === row[column]));

  const keyFrom = (fields) => fields.map((field) => row[field]).join(' ');
  for (const other in refersTo) insist(keysByTable[other].has(keyFrom(refersTo[other])));
  const key = keyFrom(identify);
  insist(!keysByTable[table].has(key));
  keysByTable[table].add(key);
  return row;
}

/** Checks every field and reference, and sums the backup up for the parent to confirm. */
export async function inspectBackup(backup, onProgress) {
  checkOutline(backup);
  const keysByTable = Object.fromEntries(Object.keys(TABLES).map((table) => [table, new Set()]));
  const profiles = new Map();

  function inspectRows(table, rows) {
    for (const cells of rows) {
      const { id, name, profileId } = checkedRow(table, cells, keysByTable);
      if (table === 'profiles') profiles.set(id, { id, name, answers: 0 });
      if (table === 'answers') profiles.get(profileId).answers += 1;
    }
  }
  await eachSliceOfRows(backup, inspectRows, onProgress);
  return { date: dateOfStamp(backup.exportedAt), profiles: [...profiles.values()] };
}
