import { buf as crc32 } from 'crc-32';
import { Gunzip } from 'fflate';
import { sumOf } from '../../domain/arithmetic';
import { Refusal } from '../../domain/refusal';
import { createPacer, inSlices, stageOf } from '../pacing';
import { BACKUP_MARK, invalidBackup, MOST_UNPACKED_BYTES } from './format';

// A slice can grow a thousandfold, so slices stay small for the size limit to bite in time.
const PACKED_SLICE_BYTES = 2 ** 14;
const PLAIN_SLICE_BYTES = 2 ** 18;
const GZIP_TRAILER_BYTES = 8;
const OPENING_BYTES = 256;

const isGzip = (bytes) => bytes[0] === 0x1f && bytes[1] === 0x8b;

const opensLikeBackup = (bytes = []) =>
  String.fromCharCode(...bytes.slice(0, OPENING_BYTES)).includes(BACKUP_MARK);

async function gunzip(bytes, onProgress) {
  const chunks = [];
  let size = 0;
  let checksum = 0;
  const stream = new Gunzip((chunk) => {
    size += chunk.length;
    if (size > MOST_UNPACKED_BYTES) throw invalidBackup('tooLarge');
    checksum = crc32(chunk, checksum);
    chunks.push(chunk);
  });
  const advance = createPacer(bytes.length, onProgress);
  await inSlices(bytes, PACKED_SLICE_BYTES, (slice, isLast) => stream.push(slice, isLast), advance);

  // fflate skips the checksum, and a flipped bit can still unpack to readable JSON.
  const trailer = new DataView(bytes.buffer, bytes.byteOffset + bytes.length - GZIP_TRAILER_BYTES);
  if (trailer.getInt32(0, true) !== checksum || trailer.getUint32(4, true) !== size) {
    throw invalidBackup('damaged');
  }
  return chunks;
}

async function parseJson(chunks, onProgress) {
  const advance = createPacer(sumOf(chunks, 'length'), onProgress);
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text = '';
  const take = (slice) => {
    text += decoder.decode(slice, { stream: true });
  };

  try {
    for (const chunk of chunks) await inSlices(chunk, PLAIN_SLICE_BYTES, take, advance);
    return JSON.parse(text);
  } catch {
    throw invalidBackup(opensLikeBackup(chunks[0]) ? 'damaged' : 'foreign');
  }
}

/** The JSON in a file, whether it is still gzipped or a browser has already unpacked it. */
export async function unpackJson(bytes, onProgress) {
  if (bytes.length === 0) throw invalidBackup('empty');
  if (!isGzip(bytes)) return parseJson([bytes], onProgress);

  const chunks = await gunzip(bytes, stageOf(onProgress, 0, 0.5)).catch((error) => {
    throw error instanceof Refusal ? error : invalidBackup('damaged');
  });
  return parseJson(chunks, stageOf(onProgress, 0.5, 1));
}
