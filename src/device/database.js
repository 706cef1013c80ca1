import { openDatabaseAsync } from 'expo-sqlite';

// A write that stays prepared costs one call to SQLite's thread instead of three.
function withPreparedWrites(sqlite) {
  const statements = new Map();

  async function runAsync(sql, params) {
    if (!statements.has(sql)) statements.set(sql, await sqlite.prepareAsync(sql));
    const statement = statements.get(sql);
    try {
      await statement.executeAsync(params);
    } catch (error) {
      // A failed statement reports its old error when it is next reset, or finalized.
      statements.delete(sql);
      await statement.finalizeAsync().catch(() => {});
      throw error;
    }
  }

  return {
    runAsync,
    execAsync: (sql) => sqlite.execAsync(sql),
    getAllAsync: (sql, params) => sqlite.getAllAsync(sql, params),
    closeAsync: () => sqlite.closeAsync(),
  };
}

export const databaseNamed = (name) => ({
  open: () => openDatabaseAsync(`${name}.db`).then(withPreparedWrites),
});
