import { gunzipSync } from 'node:zlib';
import Papa from 'papaparse';
import { buildBackup } from '../../../src/services/backup/build';
import { pickBackupBytes, readBackup, restoreBackup } from '../../../src/services/backup/restore';
import { buildHistoryCsv } from '../../../src/services/history';

export const backupBytes = async (app) => Buffer.concat((await buildBackup(app)).chunks);

// Node unpacks it, so the file is known to suit a reader other than the app's own.
export const backupText = async (app) => gunzipSync(await backupBytes(app)).toString();

export const csvText = async (app, profileId) =>
  Buffer.concat((await buildHistoryCsv(app, { profileId })).chunks).toString();

export const csvRows = (text) => Papa.parse(text, { header: true, skipEmptyLines: true }).data;

export const fileOf = (content) => {
  const bytes = new Uint8Array(Buffer.from(content));
  return { size: bytes.length, read: async () => bytes };
};

/** Picks, checks and restores, as a parent who confirms would. Gives what they confirmed. */
export async function restorePicked(app) {
  const checked = await readBackup(await pickBackupBytes(app));
  await restoreBackup(app, checked);
  return checked.summary;
}

export const restoreFile = (app, file) =>
  restorePicked({ ...app, files: { ...app.files, pick: async () => file } });

/** A backup's JSON after `edit` has changed it in place. */
export function edited(text, edit) {
  const backup = JSON.parse(text);
  edit(backup);
  return JSON.stringify(backup);
}

/** A backup's JSON as a release with one more question would have written its first answer. */
export function withUnknownQuestion(text, questionId) {
  const { columns, rows } = JSON.parse(text).answers;
  return text.replaceAll(rows[0][columns.indexOf('questionId')], questionId);
}
