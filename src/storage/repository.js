import { createQueue } from '../domain/queue';
import { migrate } from './migrate';
import { createStores } from './stores';
import { inTransaction } from './transaction';

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

// One connection and one queue, so no call can land inside another call's transaction.
function createRepository(connection) {
  const enqueue = createQueue();
  const memory = new Map();
  const stores = createStores(connection, memory);
  function forgetAndThrow(error) {
    memory.clear();
    throw error;
  }
  const queued =
    (call) =>
    (...args) =>
      enqueue(() => call(...args).catch(forgetAndThrow));

  return {
    ...mapValues(stores, (store) => mapValues(store, queued)),

    /** Hands `work` the same stores, past the queue. All of its writes land, or none. */
    transaction: queued((work) => inTransaction(connection, () => work(stores))),
  };
}

export async function openRepository(database) {
  const connection = await database.open();
  try {
    await migrate(connection);
    await connection.execAsync('PRAGMA foreign_keys = ON');
  } catch (error) {
    // The first error is the one that tells the family what to do.
    await connection.closeAsync().catch(() => {});
    throw error;
  }
  return createRepository(connection);
}
