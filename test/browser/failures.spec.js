import { demoBackup } from './support/backups';
import { expect, test } from './support/fixture';

const SLOW = { commitDelayMs: 500 };
const CANNOT_OPEN = 'Commaback couldn’t open its data. Nothing was changed or erased.';

test('a failed save locks nothing, and Retry records the answer once', async ({ ui }) => {
  await ui.firstRun();
  await ui.startRound();
  await ui.setFaults({ failSql: 'INSERT INTO Profile' });
  await ui.choiceFor(await ui.question(), true).click();
  await expect(ui.text('That couldn’t be saved, so nothing was changed.')).toBeVisible();
  await expect(ui.part('explanation')).toHaveCount(0);
  expect(await ui.sql('SELECT id FROM Answer')).toEqual([]);

  await ui.setFaults({});
  await ui.tap('Retry');
  await expect(ui.heading('Correct')).toBeVisible();
  expect(await ui.sql('SELECT xp, (SELECT count(*) FROM Answer) AS answers FROM Profile')).toEqual([
    { xp: 10, answers: 1 },
  ]);
});

test('an answer shows as locked only once saved, and Stop waits for it', async ({ ui }) => {
  await ui.page.clock.install();
  await ui.firstRun();
  await ui.startRound();
  await ui.setFaults({ commitDelayMs: 600_000 });
  await ui.choiceFor(await ui.question(), true).click();
  await expect(ui.page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(ui.part('explanation')).toHaveCount(0);

  await ui.tap('Stop');
  await ui.page.clock.fastForward(600_000);
  await expect(ui.figure('Answered: 1')).toBeVisible();
});

test('Slow save: Save, Export and Restore each happen once when tapped twice', async ({ ui }) => {
  const commits = () => ui.page.evaluate(() => window.commits);
  await ui.launch();
  await ui.createPin();
  await ui.setFaults(SLOW);
  const before = await commits();

  await ui.type('Name', 'Ana');
  await ui.button('Save').dblclick({ delay: 50 });
  await ui.tap('Switch profile');
  await expect(ui.part('profile')).toHaveCount(1);

  await ui.enterParentMode();
  await ui.tap('Backup & Export');
  await Promise.all([
    ui.page.waitForEvent('download'),
    ui.button('Export backup').dblclick({ delay: 50 }),
  ]);
  await ui.chooseFile('Restore backup', await demoBackup());
  await ui.button('Replace all data').dblclick({ delay: 50 });
  await ui.page.getByRole('radio', { name: 'Theo' }).waitFor();
  expect((await commits()) - before).toBe(3);
});

test('Failed open: a plain error and Retry, never a first run', async ({ ui }) => {
  await ui.firstRun();
  for (const faults of [
    { failOpen: true },
    { failSql: 'schemaVersion' },
    { failSql: 'FROM Profile' },
  ]) {
    await ui.setFaults(faults);
    await ui.launch();
    await expect(ui.text(CANNOT_OPEN)).toBeVisible();
    await expect(ui.button('Get started')).toHaveCount(0);

    await ui.setFaults({});
    await ui.tap('Retry');
    await expect(ui.part('profile')).toContainText('Ana');
  }
});

test('data from a newer version is refused with the reason', async ({ ui }) => {
  await ui.firstRun();
  await ui.sql('UPDATE AppSettings SET schemaVersion = schemaVersion + 1');
  await ui.launch();
  await expect(ui.text(/saved by a newer version of Commaback/)).toBeVisible();
});
