export const DISK_ERROR = 'disk I/O error';

/** Fails the statements from now on that `shouldFail(position, sql)` picks. */
export function failStatements(database, shouldFail) {
  let position = 0;
  database.beforeStatement = (sql) => {
    if (shouldFail(position++, sql)) throw new Error(DISK_ERROR);
  };
}

export const mend = (database) => failStatements(database, () => false);

/**
 * Runs `act` once unharmed, as the `rehearsal`. For each statement that it ran, `rigged` holds
 * a fresh result of `start` whose database will fail that one statement.
 */
export async function rigEachStatement(start, act) {
  const rehearsal = await start();
  const statements = [];
  rehearsal.database.beforeStatement = (sql) => statements.push(sql);
  const result = await act(rehearsal);
  if (statements.length === 0) throw new Error('The rehearsal ran no statement');

  const rigged = [];
  for (const failing of statements.keys()) {
    rigged.push(await start());
    failStatements(rigged.at(-1).database, (position) => position === failing);
  }
  return { rehearsal, result, rigged };
}

/** Overrides the connection's methods with those that `replace(connection)` gives. */
export function withConnection(database, replace) {
  const { open } = database;
  database.open = async () => {
    const connection = await open();
    return { ...connection, ...replace(connection) };
  };
  return database;
}

/** Runs each script a statement at a time, so that a migration can fail part of the way through. */
export const withSplitScripts = (database) =>
  withConnection(database, ({ execAsync }) => ({
    async execAsync(script) {
      for (const sql of script.split(';').filter((part) => part.trim())) await execAsync(sql);
    },
  }));

/** The reason that `work` was refused with, the error if it was no refusal, or 'accepted'. */
export const verdictOn = (work) =>
  work.then(
    () => 'accepted',
    (error) => error.reason ?? error,
  );
