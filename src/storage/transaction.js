// The library's own helper isn't isolated, so callers hold the connection through a queue instead.
export async function inTransaction(connection, work) {
  try {
    await connection.execAsync('BEGIN IMMEDIATE');
    const result = await work();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After some failures, such as a full disk, SQLite has already rolled back.
    await connection.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}
