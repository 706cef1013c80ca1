import { withRow } from '../domain/ordering';
import { tableAccess } from './tableAccess';
import { TABLES } from './tables';

// Lists are read once and then kept in step with writes, so a tap costs the same after years of use.
// A read takes its slot as it starts, so one that finishes late can't replace a newer list.
async function remembered(memory, slot, read) {
  if (!memory.has(slot)) memory.set(slot, read());
  return memory.get(slot);
}

function perProfileStore(connection, memory, table) {
  const { select, store } = tableAccess(connection, table);
  const slotFor = (profileId) => `${table.name} ${profileId}`;
  const list = (profileId) =>
    remembered(memory, slotFor(profileId), () =>
      select(`WHERE profileId = ? ORDER BY ${table.key}`, [profileId]),
    );

  async function save(row) {
    const rows = await list(row.profileId);
    await store.save(row);
    memory.set(slotFor(row.profileId), withRow(rows, row, table.key));
  }
  return { ...store, list, save };
}

function profileStore(connection, memory) {
  const { select, store } = tableAccess(connection, TABLES.profiles);
  const list = () => remembered(memory, 'Profile', () => select('ORDER BY rowid', []));

  async function save(profile) {
    const byId = new Map((await list()).map((row) => [row.id, row]));
    await store.save(profile);
    memory.set('Profile', [...byId.set(profile.id, profile).values()]);
  }

  // Foreign keys take a profile's rows in the other tables with it.
  function removeWhere(clause, params) {
    memory.clear();
    return connection.runAsync(`DELETE FROM Profile ${clause}`, params);
  }

  return {
    ...store,
    list,
    save,
    get: async (id) => (await list()).find((profile) => profile.id === id),
    remove: (id) => removeWhere('WHERE id = ?', [id]),
    removeAll: () => removeWhere('', []),
  };
}

const RECENT_RESULTS = `
  SELECT skill.value AS skillId, count(*) AS answered, sum(Answer.correct) AS correct
  FROM json_each(?) AS skill
  CROSS JOIN Answer ON Answer.id IN (
    SELECT recent.id FROM Answer AS recent
    WHERE recent.profileId = ? AND recent.skillId = skill.value
    ORDER BY recent.id DESC LIMIT ?
  )
  GROUP BY skill.value`;

export function createStores(connection, memory) {
  return {
    profiles: profileStore(connection, memory),
    cards: perProfileStore(connection, memory, TABLES.cards),
    dayLogs: perProfileStore(connection, memory, TABLES.dayLogs),
    badges: perProfileStore(connection, memory, TABLES.badges),
    goals: perProfileStore(connection, memory, TABLES.goals),
    deals: perProfileStore(connection, memory, TABLES.deals),
    answers: {
      ...tableAccess(connection, TABLES.answers).store,
      recentResults: (profileId, skillIds, perSkill) =>
        connection.getAllAsync(RECENT_RESULTS, [JSON.stringify(skillIds), profileId, perSkill]),
    },
    settings: {
      // Only a clear 0 opens the way to a new PIN.
      isPinSet: async () =>
        (await connection.getAllAsync('SELECT pinSet FROM AppSettings', []))[0].pinSet !== 0,
      markPinSet: () => connection.runAsync('UPDATE AppSettings SET pinSet = 1', []),
    },
  };
}
