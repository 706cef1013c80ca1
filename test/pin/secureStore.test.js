import { playRound } from '../../dev/simulatedStudent';
import { createPin, loadPinLock, tryPin } from '../../src/services/pin';
import { loadHousehold } from '../../src/services/startup';
import { DISK_ERROR, rigEachStatement, verdictOn } from '../data/support/faults';
import { addStudent, memorySecrets, startTestApp } from '../support/testApp';
import { PIN, startWithPin, storedRecord, storeFailure, tryWrongPins, WRONG_PIN } from './pinApp';

const FIRST_RUN = { pinSet: false, hasProfiles: false };
const NEW_PIN = '9090';

describe('an install that has set no PIN', () => {
  test('Reinstall: an old record, even a locked one, gives way to a first run and a new PIN', async () => {
    const oldInstall = await startWithPin();
    await tryWrongPins(oldInstall, 5);
    const app = await startTestApp({ secrets: oldInstall.secrets });
    expect(await loadHousehold(app)).toEqual(FIRST_RUN);

    await createPin(app, NEW_PIN);
    expect([await tryPin(app, PIN), await tryPin(app, NEW_PIN)]).toEqual([false, true]);
  });

  test.each([
    ['nothing', async () => null],
    ['nonsense', async () => '{"ha'],
    ['an error', storeFailure],
  ])('is a first run when the secure store gives %s', async (_, read) => {
    const secrets = memorySecrets();
    const app = await startTestApp({ secrets: { ...secrets, read } });
    expect(await loadHousehold(app)).toEqual(FIRST_RUN);

    await createPin(app, PIN);
    expect(await tryPin({ ...app, secrets }, PIN)).toBe(true);
  });

  test('stays a first run when the record can’t be saved', async () => {
    const app = await startTestApp({ secrets: { ...memorySecrets(), write: storeFailure } });

    await expect(createPin(app, PIN)).rejects.toThrow();
    expect(await loadHousehold(await startTestApp(app))).toEqual(FIRST_RUN);
  });

  test('stays a first run when the database fails at any statement', async () => {
    for (const app of (await rigEachStatement(startTestApp, (one) => createPin(one, PIN))).rigged) {
      await expect(createPin(app, PIN)).rejects.toThrow(DISK_ERROR);
      expect(await loadHousehold(await startTestApp(app))).toEqual(FIRST_RUN);
    }
  });
});

describe('an install that has set a PIN', () => {
  let app;
  beforeAll(async () => {
    app = await startWithPin();
  });

  const launchWithStore = (faults) =>
    startTestApp({ ...app, secrets: { ...app.secrets, ...faults } });

  const recordWith = (changes) => async () => JSON.stringify({ ...storedRecord(app), ...changes });

  test('asks for it after an interrupted first run, and never makes it anew', async () => {
    const relaunched = await startTestApp(await startWithPin());
    expect(await loadHousehold(relaunched)).toEqual({ pinSet: true, hasProfiles: false });

    await expect(createPin(relaunched, NEW_PIN)).rejects.toThrow();
    expect(await loadPinLock(relaunched)).toEqual({ triesLeft: 5, secondsLocked: 0 });
    expect(await tryPin(relaunched, NEW_PIN)).toBe(false);
    expect(await tryPin(relaunched, PIN)).toBe(true);
  });

  test.each([
    ['an error', storeFailure],
    ['nothing', async () => null],
    ['empty text', async () => ''],
    ['half a record', async () => '{"hash":"9f'],
    ['a record with an empty hash', recordWith({ hash: '' })],
    ['a record with no salt', recordWith({ salt: undefined })],
    ['a record with no parameters', recordWith({ scrypt: undefined })],
    ['a record with no count of tries', recordWith({ failedTries: undefined })],
    ['a record with a garbled lock', recordWith({ lockUntil: 'soon' })],
  ])('stays locked and says why when the store gives %s', async (_, read) => {
    const broken = await launchWithStore({ read, write: async () => {} });

    expect(await loadHousehold(broken)).toMatchObject({ pinSet: true });
    expect(await verdictOn(loadPinLock(broken))).toBe('pinUnavailable');
    expect(await verdictOn(tryPin(broken, PIN))).toBe('pinUnavailable');
    await expect(createPin(broken, NEW_PIN)).rejects.toThrow();
  });

  test('opens on Retry once the store works again', async () => {
    const read = jest.fn(app.secrets.read).mockImplementationOnce(storeFailure);
    const flaky = await launchWithStore({ read });

    expect(await verdictOn(tryPin(flaky, PIN))).toBe('pinUnavailable');
    expect(await tryPin(flaky, PIN)).toBe(true);
  });

  test('gives no free guesses when tries can’t be saved: right and wrong look alike', async () => {
    const broken = await launchWithStore({ write: storeFailure });

    expect(await verdictOn(tryPin(broken, WRONG_PIN))).toBe('pinUnavailable');
    expect(await verdictOn(tryPin(broken, PIN))).toBe('pinUnavailable');
  });

  test('lets students practice while the store fails', async () => {
    const profileId = await addStudent(app);
    await playRound(await launchWithStore({ read: storeFailure, write: storeFailure }), profileId);

    expect(app.database.dump().Answer).toHaveLength(10);
  });
});
