/** Stands in for expo-sqlite's native half, over the tests' in-memory database. */
export async function createStandInSqlite(database) {
  const { execAsync, getAllAsync } = await database.open();

  class NativeDatabase {
    initAsync = async () => {};
    execAsync = execAsync;
    prepareAsync = async (statement, sql) => Object.assign(statement, { sql });
  }

  class NativeStatement {
    getColumnNamesAsync = async () => Object.keys(this.rows[0]);
    getAllAsync = async () => this.rows.slice(1).map(Object.values);
    finalizeAsync = async () => {};

    async runAsync(nativeDatabase, params) {
      this.rows = await getAllAsync(this.sql, Object.values(params));
      return { firstRowValues: Object.values(this.rows[0] ?? {}) };
    }
  }

  return { defaultDatabaseDirectory: '/SQLite', NativeDatabase, NativeStatement };
}
