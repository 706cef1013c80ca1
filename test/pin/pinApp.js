import { createPin, tryPin } from '../../src/services/pin';
import { startTestApp } from '../support/testApp';

export const PIN = '0468';
export const WRONG_PIN = '1357';

export async function startWithPin(overrides) {
  const app = await startTestApp(overrides);
  await createPin(app, PIN);
  return app;
}

export async function tryWrongPins(app, count) {
  for (let tries = 0; tries < count; tries += 1) await tryPin(app, WRONG_PIN);
}

export const storedRecord = ({ secrets }) => JSON.parse([...secrets.values.values()][0]);

export const storeFailure = () => Promise.reject(new Error('The keystore is unavailable'));
