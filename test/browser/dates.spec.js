import { playRound } from '../../dev/simulatedStudent';
import { addStudent } from '../support/testApp';
import { backupAfter } from './support/backups';
import { expect, test } from './support/fixture';

// These run on the phone's own clock adapter, in New York.
async function startRoundAt(ui, time) {
  await ui.page.clock.setFixedTime(time);
  await ui.firstRun({ date: null });
  await ui.startRound();
}

test('Midnight: an answer belongs to the day it was given, and the screen follows', async ({
  ui,
}) => {
  await startRoundAt(ui, '2027-03-01T23:59:50-05:00');
  await ui.play(9);
  const shown = await ui.question();
  await ui.page.clock.setFixedTime('2027-03-02T00:00:05-05:00');
  await expect(ui.text('0/10')).toBeVisible();

  expect((await ui.answer(false)).id).toBe(shown.id);
  expect(
    await ui.sql('SELECT date, answered, activeMs, goalMet FROM DayLog ORDER BY date'),
  ).toEqual([
    { date: '2027-03-01', answered: 9, activeMs: 0, goalMet: 0 },
    { date: '2027-03-02', answered: 1, activeMs: 15_000, goalMet: 0 },
  ]);
  expect(await ui.sql('SELECT dueDate FROM CardState WHERE box = 0')).toEqual([
    { dueDate: '2027-03-03' },
  ]);
});

test('Daylight saving: a miss early on the 25-hour day is due the next calendar day', async ({
  ui,
}) => {
  await startRoundAt(ui, '2026-11-01T00:30:00-04:00');
  await ui.answer(false);
  expect(await ui.sql('SELECT dueDate, lastAnsweredAt FROM CardState')).toEqual([
    { dueDate: '2026-11-02', lastAnsweredAt: '2026-11-01T00:30:00.000-04:00' },
  ]);
});

test('time in the background is not practice time', async ({ ui }) => {
  await startRoundAt(ui, '2027-03-01T16:00:00-05:00');
  await ui.question();
  await ui.page.clock.setFixedTime('2027-03-01T16:00:10-05:00');
  await ui.setInBackground(true);
  await ui.page.clock.setFixedTime('2027-03-01T16:01:00-05:00');
  await ui.setInBackground(false);
  await ui.page.clock.setFixedTime('2027-03-01T16:01:05-05:00');
  await ui.answer();
  expect(await ui.sql('SELECT msTaken FROM Answer')).toEqual([{ msTaken: 15_000 }]);
});

test('Home follows the date without a relaunch', async ({ ui }) => {
  await startRoundAt(ui, '2027-03-01T21:00:00-05:00');
  await ui.answer(false);
  await ui.tap('Stop');
  await ui.tap('Done');
  await expect(ui.text('1/10')).toBeVisible();
  await ui.page.clock.setFixedTime('2027-03-02T07:00:00-05:00');
  await expect(ui.button('Start round Reviews due 1')).toBeVisible();
});

test('with every question seen, Home says so and the New phase is skipped', async ({ ui }) => {
  const backup = await backupAfter(async (app) =>
    playRound(app, await addStudent(app), { answers: 827 }),
  );
  await ui.firstRunFrom(backup, '2027-03-02');
  await ui.openProfile('Ana');
  await expect(ui.text('All questions seen — reviews continue')).toBeVisible();
  await expect(ui.button('Start round Bonus')).toBeVisible();
});
