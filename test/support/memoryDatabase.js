import initSqlJs from 'sql.js';

/**
 * Stands in for expo-sqlite over sql.js, so the tests run the app's real SQL.
 * Set `beforeStatement` to watch, delay or fail each statement.
 */
export async function createMemoryDatabase(fileBytes) {
  const { Database } = await initSqlJs();
  const sqlite = new Database(fileBytes);

  function query(sql, params) {
    const statement = sqlite.prepare(sql, params);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  const watched = (run) => async (sql, params) => {
    await database.beforeStatement?.(sql);
    return run(sql, params);
  };

  const database = {
    open: async () => ({
      execAsync: watched((sql) => sqlite.exec(sql)),
      runAsync: watched(query),
      getAllAsync: watched(query),
      closeAsync: async () => {},
    }),

    /** Reads past the repository, so a test sees what is really stored. */
    query,

    dump: () =>
      Object.fromEntries(
        query("SELECT name FROM sqlite_master WHERE type = 'table'").map(({ name }) => [
          name,
          query(`SELECT * FROM ${name} ORDER BY rowid`),
        ]),
      ),

    toBytes: () => sqlite.export(),
  };
  return database;
}
