import { getRandomValues, randomUUID } from 'expo-crypto';

export const crypto = {
  randomId: randomUUID,
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
};
