import { Gzip, strToU8 } from 'fflate';
import { exportFileName } from '../../domain/fileNames';
import { SCHEMA_VERSION } from '../../storage/migrations';
import { TABLES } from '../../storage/tables';
import { createPacer } from '../pacing';
import { BACKUP_MARK } from './format';

// The JSON is written a page at a time, so years of history never sit in memory as one string.
async function writeJson(stores, exportedAt, write, onProgress) {
  let total = 0;
  for (const table of Object.keys(TABLES)) total += await stores[table].count();
  const advance = createPacer(total, onProgress);

  const header = { format: BACKUP_MARK, schemaVersion: SCHEMA_VERSION, exportedAt };
  write(JSON.stringify(header).slice(0, -1));
  for (const [table, { columns }] of Object.entries(TABLES)) {
    write(`,"${table}":{"columns":${JSON.stringify(columns)},"rows":[`);
    let separator = '';
    await stores[table].eachPage((rows) => {
      const cells = rows.map((row) => columns.map((column) => row[column]));
      write(separator + JSON.stringify(cells).slice(1, -1));
      separator = ',';
      return advance(rows.length);
    });
    write(']}');
  }
  write('}', true);
}

/** Every profile's data as a gzipped JSON file. The PIN lives elsewhere, so it can't be in it. */
export async function buildBackup({ repository, clock }, { onProgress } = {}) {
  const now = clock.now();
  const chunks = [];
  const gzip = new Gzip({ level: 3, mtime: 0 }, (chunk) => chunks.push(chunk));
  const write = (text, isLast) => gzip.push(strToU8(text), isLast);
  await repository.transaction((stores) => writeJson(stores, now.stamp, write, onProgress));
  return {
    name: exportFileName(['backup', now.date], 'json.gz'),
    mimeType: 'application/gzip',
    chunks,
  };
}
