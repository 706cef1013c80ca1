import { createMemoryDatabase } from '../../support/memoryDatabase';

/**
 * A database on a copy of `bytes`. `toBytes` rebuilds a file and can't do so for a corrupt one,
 * but sql.js works on a Buffer in place, so `isUntouched` sees the raw bytes.
 */
export async function databaseFile(bytes) {
  const file = Buffer.from(bytes);
  return { database: await createMemoryDatabase(file), isUntouched: () => file.equals(bytes) };
}
