import { getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';

// Keeps the record out of backups that could be restored onto another device.
const THIS_DEVICE_ONLY = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secrets = {
  read: (key) => getItemAsync(key, THIS_DEVICE_ONLY),
  write: (key, value) => setItemAsync(key, value, THIS_DEVICE_ONLY),
};
