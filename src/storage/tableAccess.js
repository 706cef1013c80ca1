const PAGE_ROWS = 1000;

/** The SQL that every table shares. Values are always bound, never written into a statement. */
export function tableAccess(connection, { name, columns, flags = [] }) {
  const listOf = (write) => columns.map(write).join(', ');
  const insert = `INSERT INTO ${name} (${columns.join(', ')})`;
  // Setting a profile's id, even to itself, makes SQLite scan every row that refers to it.
  const updates = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  const upsert = `${insert} VALUES (${listOf(() => '?')})
    ON CONFLICT DO UPDATE SET ${updates.join(', ')}`;
  // One JSON value crosses the bridge far faster than a thousand rows of parameters.
  const bulkInsert = `${insert} SELECT ${listOf((_, index) => `value ->> ${index}`)} FROM json_each(?)`;

  async function select(clauses, params, fields = columns) {
    const rows = await connection.getAllAsync(
      `SELECT ${fields.join(', ')} FROM ${name} ${clauses}`,
      params,
    );
    for (const row of rows) {
      for (const flag of flags) row[flag] = row[flag] === 1;
    }
    return rows;
  }

  const store = {
    save: (row) =>
      connection.runAsync(
        upsert,
        columns.map((column) => row[column] ?? null),
      ),

    /** Takes each row as an array in column order. */
    insertAll: (rows) => connection.runAsync(bulkInsert, [JSON.stringify(rows)]),

    count: async () => (await select('', [], ['count(*) AS total']))[0].total,

    /** Hands `visit` every row, oldest first, a page at a time. */
    async eachPage(visit) {
      const pageAfter = (position) =>
        select(
          'WHERE rowid > ? ORDER BY rowid LIMIT ?',
          [position, PAGE_ROWS],
          ['rowid AS position', ...columns],
        );
      for (
        let rows = await pageAfter(0);
        rows.length > 0;
        rows = await pageAfter(rows.at(-1).position)
      ) {
        await visit(rows);
      }
    },
  };
  return { select, store };
}
