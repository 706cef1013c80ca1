// The same lists twice over: as the repository gives them, and as the database holds them.
const LISTS = {
  cards: ['CardState', 'questionId'],
  dayLogs: ['DayLog', 'date'],
  badges: ['BadgeAward', 'badgeId'],
  goals: ['Goal', 'profileId'],
  deals: ['Deal', 'id'],
};

const asSqlite = (row) =>
  Object.fromEntries(
    Object.entries(row).map(([key, value]) => [key, typeof value === 'boolean' ? +value : value]),
  );

const eachList = (profileIds, read) =>
  profileIds.flatMap((id) => Object.entries(LISTS).map(([store, sql]) => read(id, store, sql)));

export async function rememberedLists({ repository }, profileIds) {
  const lists = await Promise.all([
    repository.profiles.list(),
    ...eachList(profileIds, (id, store) => repository[store].list(id)),
  ]);
  return lists.map((rows) => rows.map(asSqlite));
}

export const storedLists = ({ database }, profileIds) => [
  database.query('SELECT * FROM Profile ORDER BY rowid'),
  ...eachList(profileIds, (id, _, [table, key]) =>
    database.query(`SELECT * FROM ${table} WHERE profileId = ? ORDER BY ${key}`, [id]),
  ),
];
