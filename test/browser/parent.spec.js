import fs from 'node:fs';
import Papa from 'papaparse';
import { TABLES } from '../../src/storage/tables';
import { demoBackup } from './support/backups';
import { expect, test } from './support/fixture';

// The demo family last practiced on this Sunday, so both weeks have answers.
const SUNDAY = '2027-02-28';

async function storedRows(ui) {
  const rows = [];
  for (const { name } of Object.values(TABLES)) {
    rows.push(...(await ui.sql(`SELECT '${name}' AS inTable, * FROM ${name} ORDER BY rowid`)));
  }
  return rows;
}

async function deleteProfile(ui, name) {
  await ui.tap(`Delete ${name}`);
  await ui.tap('Delete');
  await expect(ui.button(`Edit ${name}`)).toHaveCount(0);
}

test.beforeEach(async ({ ui }) => {
  await ui.firstRunFrom(await demoBackup(), SUNDAY);
  await ui.enterParentMode();
});

test('check 9: the dashboard’s accuracy matches the CSV, and misses are sorted', async ({ ui }) => {
  await ui.tap('Backup & Export');
  await ui.pick('Theo');
  const csv = await ui.download('Export answer history (CSV)');
  const { data: rows } = Papa.parse(csv.buffer.toString(), { header: true, skipEmptyLines: true });
  function accuracy(from, to) {
    const week = rows.filter((row) => row.Date >= from && row.Date <= to);
    return Math.round((100 * week.filter((row) => row.Result === 'right').length) / week.length);
  }
  const misses = {};
  for (const row of rows.filter(({ Result }) => Result === 'wrong')) {
    const question = row.Question + row['Right answer'];
    misses[question] = (misses[question] ?? 0) + 1;
  }
  const worst = Object.values(misses)
    .sort((a, b) => b - a)
    .slice(0, 10);

  await ui.tap('Back');
  await ui.tap('Dashboard');
  await ui.pick('Theo');
  await expect(ui.figure(`This week: ${accuracy('2027-02-22', SUNDAY)}%`)).toBeVisible();
  await expect(ui.figure(`Last week: ${accuracy('2027-02-15', '2027-02-21')}%`)).toBeVisible();
  await expect(ui.part('weak-skill')).toHaveCount(3);
  await expect(ui.part('missed-question')).toHaveText(
    worst.map((count) => new RegExp(`^Missed ${count > 1 ? count : 'once'} `)),
  );
});

test('check 10: a restore brings back a deleted profile and leaves the PIN alone', async ({
  ui,
}) => {
  const before = await storedRows(ui);
  await ui.tap('Backup & Export');
  const backup = await ui.download('Export backup');
  await ui.tap('Back');
  await deleteProfile(ui, 'Theo');
  await ui.tap('Change PIN');
  for (const pin of [undefined, '1357', '1357']) await ui.enterPin(pin);
  await ui.tap('Done');

  await ui.tap('Backup & Export');
  await ui.chooseFile('Restore backup', { ...backup, name: 'backup (1).bin' });
  await expect(ui.page.getByRole('dialog')).toContainText(
    /February 28, 2027Ana: [\d,]+ answersTheo: \d+ answers/,
  );
  await ui.tap('Replace all data');
  await ui.text('Backup restored.').waitFor();

  await ui.launch(SUNDAY);
  await expect(ui.part('profile')).toContainText(['Ana', 'Theo']);
  expect(await storedRows(ui)).toEqual(before);
  await ui.tap(/^Parent/);
  await ui.enterPin('1357');
  await expect(ui.heading('Parent mode')).toBeVisible();
});

test('check 11: deleting a profile removes all of its rows and none of the other’s', async ({
  ui,
}) => {
  const before = await storedRows(ui);
  const { id } = before.find(({ name }) => name === 'Ana');
  const isAnas = (row) => row.id === id || row.profileId === id;
  expect(new Set(before.filter(isAnas).map(({ inTable }) => inTable)).size).toBe(
    Object.keys(TABLES).length,
  );

  await deleteProfile(ui, 'Ana');
  expect(await storedRows(ui)).toEqual(before.filter((row) => !isAnas(row)));
});

test('deleting the last profile returns to Welcome, which asks for the PIN', async ({ ui }) => {
  await deleteProfile(ui, 'Ana');
  await ui.tap('Edit Theo');
  await ui.tap('Delete profile');
  await ui.tap('Delete');
  await ui.tap('Get started');
  await expect(ui.text('Enter your PIN')).toBeVisible();
});

test('a parent adds and edits a profile, and the form says where it starts', async ({ ui }) => {
  await ui.tap('Add profile');
  await ui.tap('Save');
  await expect(ui.text('Enter a name of 1 to 20 characters.')).toBeVisible();
  await ui.saveProfile({ name: '{{name}} $t(x) Zoë', grade: 9 });
  await ui.tap('Edit {{name}} $t(x) Zoë');
  await expect(ui.text(/^Starts at tier 3/)).toBeVisible();
  await ui.pick('Gentler');
  await expect(ui.text(/^Starts at tier 2/)).toBeVisible();
  await ui.tap('Raise the daily goal');
  await ui.tap('Save');
  await expect(ui.text('Grade 9 · 15 a day')).toBeVisible();

  await ui.tap('Exit parent mode');
  await ui.openProfile('Zoë');
  await ui.startRound();
  expect((await ui.question()).tier).toBe(2);
});

test('a refused or canceled restore changes nothing', async ({ ui }, testInfo) => {
  const before = await storedRows(ui);
  await ui.tap('Backup & Export');
  const backup = await demoBackup();

  await ui.chooseFile('Restore backup', { ...backup, buffer: backup.buffer.subarray(0, 5000) });
  await expect(ui.page.getByRole('alert')).toHaveText(
    "This file isn't a valid backupIt’s damaged or incomplete.",
  );

  const video = testInfo.outputPath('video.mp4');
  fs.writeFileSync(video, '');
  fs.truncateSync(video, 2 ** 30);
  await ui.chooseFile('Restore backup', video);
  await expect(ui.text(/^It’s too large/)).toBeVisible();
  fs.rmSync(video);

  await ui.chooseFile('Restore backup', backup);
  await ui.tap('Cancel');
  expect(await storedRows(ui)).toEqual(before);
});
