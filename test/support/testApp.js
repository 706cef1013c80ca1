import { randomBytes, randomUUID } from 'node:crypto';
import { createManualClock } from '../../dev/clocks';
import { seededRandom } from '../../dev/seededRandom';
import { createProfile } from '../../src/services/profiles';
import { startApp } from '../../src/services/startup';
import { createMemoryDatabase } from './memoryDatabase';

export const MONDAY = '2027-03-01';

export function memorySecrets() {
  const values = new Map();
  return {
    values,
    read: async (key) => values.get(key) ?? null,
    write: async (key, value) => values.set(key, value),
  };
}

/** The real services over stand-in devices. Hand an app back in to relaunch on the same data. */
export async function startTestApp({ seed = 1, ...overrides } = {}) {
  const database = overrides.database ?? (await createMemoryDatabase());
  const app = await startApp({
    secrets: memorySecrets(),
    files: { clearLeftovers: async () => {} },
    haptics: { verdict: async () => {} },
    crypto: { randomId: randomUUID, randomBytes: (count) => new Uint8Array(randomBytes(count)) },
    clock: createManualClock(MONDAY),
    random: seededRandom(seed),
    ...overrides,
    database,
  });
  return { ...app, database };
}

export async function addStudent(app, form) {
  const usual = { name: 'Ana', avatarColor: 'violet', grade: 6, dailyGoal: 10, nudge: 0 };
  return (await createProfile(app, { ...usual, ...form })).id;
}
