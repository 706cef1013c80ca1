import { Refusal } from '../../domain/refusal';
import { stageOf } from '../pacing';
import { invalidBackup, MOST_PICKED_BYTES } from './format';
import { eachSliceOfRows, inspectBackup } from './inspect';
import { unpackJson } from './unpack';

/** The bytes of the file that the parent picks, or null if they cancel. */
export async function pickBackupBytes({ files }) {
  try {
    const picked = await files.pick();
    if (picked?.size > MOST_PICKED_BYTES) throw invalidBackup('tooLarge');
    return picked && (await picked.read());
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('unreadableFile');
  } finally {
    // The next launch tries again.
    await files.clearLeftovers().catch(() => {});
  }
}

/** Reads and checks a backup. Nothing changes until it is handed to `restoreBackup`. */
export async function readBackup(bytes, { onProgress } = {}) {
  const backup = await unpackJson(bytes, stageOf(onProgress, 0, 0.5));
  return { backup, summary: await inspectBackup(backup, stageOf(onProgress, 0.5, 1)) };
}

/** Replaces every profile's data, or nothing. The PIN and its flag are not touched. */
export function restoreBackup({ repository }, { backup, onProgress }) {
  return repository.transaction(async (stores) => {
    await stores.profiles.removeAll();
    await eachSliceOfRows(backup, (table, rows) => stores[table].insertAll(rows), onProgress);
  });
}
