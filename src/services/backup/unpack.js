import { buf as crc32 } from 'crc-32';
import { Gunzip } from 'fflate';
import { Refusal } from '../../domain/refusal';
import { createPacer, inSlices } from '../pacing';
import { BACKUP_MARK, invalidBackup, MOST_UNPACKED_BYTES } from './format';

// A slice can grow a thousandfold, so slices stay small for the size limit to bite in time.
const PACKED_SLICE_BYTES = 2 ** 14;
const PLAIN_SLICE_BYTES = 2 ** 18;
const GZIP_TRAILER_BYTES = 8;

const isGzip = (bytes) => bytes[0] === 0x1f && bytes[1] === 0x8b;

async function gunzip(bytes, take, advance) {
  let size = 0;
  let checksum = 0;
  const stream = new Gunzip((chunk) => {
    size += chunk.length;
    if (size > MOST_UNPACKED_BYTES) throw invalidBackup('tooLarge');
    checksum = crc32(chunk, checksum);
    take(chunk);
  });
  await inSlices(bytes, PACKED_SLICE_BYTES, (slice, isLast) => stream.push(slice, isLast), advance);

  // fflate skips the checksum, and a flipped bit can still unpack to readable JSON.
  const trailer = new DataView(bytes.buffer, bytes.byteOffset + bytes.length - GZIP_TRAILER_BYTES);
  if (trailer.getInt32(0, true) !== checksum || trailer.getUint32(4, true) !== size) {
    throw invalidBackup('damaged');
  }
}

/** The JSON in a file, whether it is still gzipped or a browser has already unpacked it. */
export async function unpackJson(bytes, onProgress) {
  if (bytes.length === 0) throw invalidBackup('empty');
  const advance = createPacer(bytes.length, onProgress);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text = '';
  const take = (chunk) => {
    text += decoder.decode(chunk, { stream: true });
  };

  try {
    if (isGzip(bytes)) await gunzip(bytes, take, advance);
    else await inSlices(bytes, PLAIN_SLICE_BYTES, take, advance);
    return JSON.parse(text);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw invalidBackup(isGzip(bytes) || text.includes(BACKUP_MARK) ? 'damaged' : 'foreign');
  }
}
