import { Refusal } from '../domain/refusal';
import { MIGRATIONS, SCHEMA_VERSION } from './migrations';
import { inTransaction } from './transaction';

async function storedVersion(connection) {
  // Only a file with nothing in it is new. One that lacks its settings is damaged, and throws.
  const contents = await connection.getAllAsync('SELECT name FROM sqlite_master LIMIT 1', []);
  if (contents.length === 0) return 0;
  const [settings] = await connection.getAllAsync('SELECT schemaVersion FROM AppSettings', []);
  if (!(settings?.schemaVersion >= 1)) throw new Error('The database has no schema version');
  return settings.schemaVersion;
}

export async function migrate(connection) {
  const version = await storedVersion(connection);
  if (version > SCHEMA_VERSION) throw new Refusal('newerDatabase');
  if (version === SCHEMA_VERSION) return;

  await inTransaction(connection, async () => {
    for (const migration of MIGRATIONS.slice(version)) await connection.execAsync(migration);
    await connection.runAsync('UPDATE AppSettings SET schemaVersion = ?', [SCHEMA_VERSION]);
  });
}
