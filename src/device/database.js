import { openDatabaseAsync } from 'expo-sqlite';

export const databaseNamed = (name) => ({
  open: () => openDatabaseAsync(`${name}.db`),
});
