import { Refusal } from '../../domain/refusal';

const MEGABYTE = 2 ** 20;

export const BACKUP_MARK = 'commaback-backup';
export const MOST_PICKED_BYTES = 32 * MEGABYTE;
export const MOST_UNPACKED_BYTES = 128 * MEGABYTE;

/** `cause` is foreign, empty, damaged, newer or tooLarge. */
export const invalidBackup = (cause) => new Refusal(`invalidBackup.${cause}`);
