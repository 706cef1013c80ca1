import { expect, test } from './support/fixture';

const NOON = Date.parse('2027-03-01T12:00:00-05:00');
const YEAR_MS = 365 * 86_400_000;

const parentScreens = (ui) => ui.page.getByTestId('route-ParentHome');

async function openPinEntry(ui) {
  await ui.launch(null);
  await ui.tap(/^Parent/);
}

async function guessWrong(ui, times) {
  for (let guess = 0; guess < times; guess += 1) await ui.enterPin('0000');
}

test.beforeEach(({ page }) => page.clock.setFixedTime(NOON));

test('check 8: five wrong PINs lock entry for 60 seconds', async ({ ui }) => {
  await ui.firstRun();
  await openPinEntry(ui);
  await guessWrong(ui, 5);
  await expect(ui.text('Try again in 60 seconds.')).toBeVisible();
  await expect(ui.button('2')).toHaveCount(0);
  await expect(parentScreens(ui)).toHaveCount(0);

  await ui.page.clock.setFixedTime(NOON + 59_000);
  await expect(ui.text('Try again in 1 second.')).toBeVisible();
  await ui.page.clock.setFixedTime(NOON + 60_000);
  await ui.enterPin();
  await expect(ui.heading('Parent mode')).toBeVisible();
});

test('Lockout: tries outlast a forced quit, and a clock set back doesn’t stretch the lock', async ({
  ui,
}) => {
  await ui.firstRun();
  await openPinEntry(ui);
  await guessWrong(ui, 4);
  await expect(ui.text('Wrong PIN. 1 try left.')).toBeVisible();
  await openPinEntry(ui);
  await guessWrong(ui, 1);
  await ui.heading('Too many wrong tries').waitFor();

  await ui.page.clock.setFixedTime(NOON - YEAR_MS);
  await openPinEntry(ui);
  await expect(ui.text('Try again in 60 seconds.')).toBeVisible();
  await ui.page.clock.setFixedTime(NOON - YEAR_MS + 60_000);
  await expect(ui.text('Enter your PIN')).toBeVisible();
});

test('Back button: no parent screen from PIN Entry, a lockout, or after Exit', async ({ ui }) => {
  async function expectOnlyThePicker() {
    await expect(ui.part('profile')).toBeVisible();
    await expect(parentScreens(ui)).toHaveCount(0);
  }
  await ui.firstRun();
  await openPinEntry(ui);
  await ui.tap('Back');
  await expectOnlyThePicker();

  await ui.enterParentMode();
  await expect(parentScreens(ui)).toHaveCount(1);
  await ui.tap('Exit parent mode');
  await expectOnlyThePicker();
  await ui.page.goBack();
  await expectOnlyThePicker();

  await ui.tap(/^Parent/);
  await guessWrong(ui, 5);
  await ui.tap('Back');
  await expectOnlyThePicker();
});

test('a first run warns about a forgotten PIN and needs the same PIN twice', async ({ ui }) => {
  await ui.launch();
  await ui.tap('Get started');
  await expect(
    ui.text(/forgotten PIN means reinstalling.*erases all progress.*exported backup/),
  ).toBeVisible();
  await ui.enterPin('1111');
  await ui.enterPin('1112');
  await expect(ui.text('Those didn’t match. Start again.')).toBeVisible();
  expect(await ui.sql('SELECT pinSet FROM AppSettings')).toEqual([{ pinSet: 0 }]);
});

test('an interrupted first run asks for the PIN instead of making a new one', async ({ ui }) => {
  await ui.launch();
  await ui.createPin();
  await ui.launch();
  await ui.tap('Get started');
  await guessWrong(ui, 1);
  await expect(ui.text('Wrong PIN. 4 tries left.')).toBeVisible();
  await ui.enterPin();
  await expect(ui.heading('Create profile')).toBeVisible();
});

test('a failing secure store keeps parent mode locked while practice works', async ({ ui }) => {
  await ui.firstRun();
  await ui.setFaults({ failSecrets: true });
  await ui.relaunchAs('Ana');
  await ui.startRound();
  await ui.answer();

  await openPinEntry(ui);
  await expect(ui.text(/^Parent mode stays locked/)).toBeVisible();
  await expect(ui.button('2')).toHaveCount(0);
  await ui.setFaults({});
  await ui.tap('Retry');
  await ui.enterPin();
  await expect(ui.heading('Parent mode')).toBeVisible();
});

test('Change PIN needs the old PIN, and then only the new one works', async ({ ui }) => {
  await ui.firstRunAsParent();
  await ui.tap('Change PIN');
  await guessWrong(ui, 1);
  await expect(ui.text('Wrong PIN. 4 tries left.')).toBeVisible();
  for (const pin of [undefined, '1357', '1357']) await ui.enterPin(pin);
  await ui.tap('Done');

  await openPinEntry(ui);
  await ui.enterPin();
  await expect(ui.text('Wrong PIN. 4 tries left.')).toBeVisible();
  await ui.enterPin('1357');
  await expect(ui.heading('Parent mode')).toBeVisible();
});

test('parent mode locks in the background, even mid-edit, but not behind its own file chooser', async ({
  ui,
}) => {
  await ui.firstRunAsParent();
  await ui.tap('Backup & Export');
  const chooser = await ui.openChooser('Restore backup');
  await ui.setInBackground(true);
  await ui.setInBackground(false);
  await chooser.setFiles({ name: 'empty', mimeType: 'text/plain', buffer: Buffer.alloc(0) });
  await expect(ui.text('It’s empty.')).toBeVisible();

  await ui.tap('Back');
  await ui.tap('Edit Ana');
  await ui.type('Name', 'Anabel');
  await ui.setInBackground(true);
  await expect(ui.part('profile')).toContainText('Ana');
  await expect(parentScreens(ui)).toHaveCount(0);
  await expect(ui.page.getByTestId('route-ProfileEditor')).toHaveCount(0);
});

test('a file chooser left open for long locks parent mode when it closes', async ({ ui }) => {
  await ui.firstRunAsParent();
  await ui.tap('Backup & Export');
  const chooser = await ui.openChooser('Restore backup');
  await ui.page.clock.setFixedTime(NOON + 6 * 60_000);
  await chooser.element().dispatchEvent('cancel');
  await expect(ui.part('profile')).toBeVisible();
});

test('leaving the app while a PIN is being hashed unlocks nothing', async ({ ui }) => {
  async function enterPinAndLeave() {
    await ui.setFaults({ leaveOnSecretWrite: true });
    await ui.enterPin();
    await expect(ui.text('Enter your PIN')).toBeVisible();
    await expect(ui.button('2')).toBeEnabled();
    await ui.setFaults({});
  }
  await ui.launch();
  await ui.tap('Get started');
  await ui.enterPin();
  await enterPinAndLeave();
  await enterPinAndLeave();

  await ui.enterPin();
  await expect(ui.heading('Create profile')).toBeVisible();
});
