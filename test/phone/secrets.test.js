import { getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { secrets } from '../../src/device/secrets';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getItemAsync: jest.fn(async () => 'record'),
  setItemAsync: jest.fn(async () => {}),
}));

// The only option: `requireAuthentication` would need the biometric permissions.
const THIS_DEVICE_ONLY = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

test('a secret is written for this device only', async () => {
  await secrets.write('parent-pin', 'record');
  expect(setItemAsync.mock.calls).toEqual([['parent-pin', 'record', THIS_DEVICE_ONLY]]);
});

test('a secret is read with the options that it was written with', async () => {
  expect(await secrets.read('parent-pin')).toBe('record');
  expect(getItemAsync.mock.calls).toEqual([['parent-pin', THIS_DEVICE_ONLY]]);
});
