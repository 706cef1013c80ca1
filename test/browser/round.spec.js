import { finishedSentence, hasBlank } from '../../src/domain/sentence';
import lessons from '../../src/content/lessons.json';
import { expect, test } from './support/fixture';

const TUESDAY = '2027-03-02';

test('check 1: a first run ends on Home, and a sixth grader starts at tier 1', async ({ ui }) => {
  await ui.firstRun({ name: 'Ana', grade: 6 });
  await expect(ui.page.getByRole('img', { name: '0-day streak' })).toBeVisible();
  await expect(ui.text('Level 1')).toBeVisible();
  await expect(ui.text('0/10')).toBeVisible();

  await ui.tap('Start round New');
  expect((await ui.play(5)).map(({ tier }) => tier)).toEqual([1, 1, 1, 1, 1]);
});

test('check 2: an eleventh grader gets tier 4 from ten different skills', async ({ ui }) => {
  await ui.firstRun({ grade: 11 });
  await ui.startRound();
  const questions = await ui.play(10);
  expect(questions.map(({ tier }) => tier)).toEqual(Array(10).fill(4));
  expect(new Set(questions.map(({ skill }) => skill)).size).toBe(10);
});

test('check 3: right and wrong answers are both explained, and earn 10 and 3 XP', async ({
  ui,
}) => {
  await ui.firstRun();
  await ui.startRound();

  const known = await ui.answer(true);
  await expect(ui.heading('Correct')).toBeVisible();
  await expect(ui.part('explanation')).toHaveText(known.explanation);
  await expect(ui.text('+10 XP')).toBeVisible();
  await expect(ui.part('note')).toHaveCount(0);
  await ui.tap('Next');

  const missed = await ui.answer(false);
  const [, { chosenIndex }] = await ui.sql('SELECT chosenIndex FROM Answer ORDER BY id');
  await expect(ui.choiceFor(missed, false)).toHaveText(missed.choices[chosenIndex]);
  await expect(ui.part('note')).toHaveText(missed.notes[chosenIndex]);
  await expect(ui.part('explanation')).toHaveText(missed.explanation);
  await expect(ui.text('+3 XP')).toBeVisible();

  const sentence = hasBlank(missed) ? ui.part('prompt') : ui.choiceFor(missed, true);
  await expect(sentence).toHaveText(finishedSentence(missed));
  expect((await sentence.getByTestId('clue').allTextContents()).join('')).toBe(missed.clue);
  expect(await ui.page.evaluate(() => window.buzzes)).toEqual([true, false]);

  await ui.tap('Stop');
  await ui.tap('Done');
  await expect(ui.text('13 XP')).toBeVisible();
});

test('check 4: a miss comes back the next day, before any new question', async ({ ui }) => {
  await ui.firstRun();
  await ui.startRound();
  const [, missed] = await ui.play(3, (index) => index !== 1);

  await ui.relaunchAs('Ana', TUESDAY);
  await ui.tap('Start round Reviews due 1');
  await expect(ui.part('phase-banner')).toContainText('Reviews');
  expect((await ui.play(1))[0].id).toBe(missed.id);
  await expect(ui.part('phase-banner')).toContainText('New questions');
});

test('check 5: practice goes on past the goal, and the streak rises once', async ({ ui }) => {
  await ui.firstRun();
  await ui.startRound();
  await ui.play(10);
  await expect(ui.text('Goal met')).toBeVisible();
  await ui.tap('Stop');
  await expect(ui.heading('1-day streak')).toBeVisible();
  await expect(ui.figure('XP gained: 120')).toBeVisible();
  await expect(ui.part('badge')).toContainText(['Give your first answer']);

  await ui.tap('Keep going');
  await expect(ui.part('phase-banner')).toContainText('Bonus');
  await ui.play(18);
  await ui.tap('Stop');
  await expect(ui.heading('1-day streak')).toBeVisible();
  await expect(ui.figure('XP gained: 180')).toBeVisible();
  await expect(ui.text('Level up! You reached level 2.')).toBeVisible();
});

test('"See the rule" opens the lesson and keeps the student’s place', async ({ ui }) => {
  await ui.page.clock.install();
  await ui.firstRun();
  await ui.startRound();
  const question = await ui.answer(false);
  await ui.tap('See the rule');
  const { title, text, right, wrong } = lessons.find(({ id }) => id === question.rule);
  for (const part of [title, text, right, wrong]) await expect(ui.text(part)).toBeVisible();

  // Next lies under this button, so a double tap must not fall through to it.
  await ui.page.clock.pauseAt(Date.now() + 600_000);
  await ui.button('Back to the question').dblclick({ delay: 80 });
  await ui.page.clock.resume();
  await expect(ui.part('explanation')).toHaveText(question.explanation);
  await expect(ui.part('choice')).toHaveText(question.shown);
});

test('Double tap: a second tap right after Next answers nothing, and the guard soon lifts', async ({
  ui,
}) => {
  await ui.page.clock.install();
  await ui.firstRun();
  await ui.startRound();
  await ui.answer();
  await expect(ui.button('Next')).toBeEnabled();
  await ui.page.clock.pauseAt(Date.now() + 600_000);

  await ui.tap('Next');
  const choice = ui.choiceFor(await ui.question(), true);
  for (let tap = 0; tap < 2; tap += 1) {
    await ui.page.clock.runFor(100);
    await choice.click({ force: true });
  }
  await ui.page.clock.runFor(100);
  await expect(choice).toBeEnabled();
  expect(await ui.sql('SELECT id FROM Answer')).toHaveLength(1);

  await choice.dblclick();
  await ui.part('explanation').waitFor();
  expect(await ui.sql('SELECT id FROM Answer')).toHaveLength(2);
});

test('skill practice goes once through what was seen, skips today’s miss, and counts as bonus', async ({
  ui,
}) => {
  await ui.firstRun();
  await ui.startRound();
  const [agreement] = await ui.play(12, (index) => index !== 11);
  await ui.tap('Stop');
  await ui.tap('Done');
  await ui.openTab('Skills');
  await expect(ui.part('skill')).toHaveCount(11);
  await expect(ui.part('skill').first()).toContainText('2 of 84 seen · 0 due · 0 mastered');

  await ui.part('skill').first().click();
  await expect(ui.part('phase')).toHaveText('Bonus');
  expect((await ui.play(1))[0].id).toBe(agreement.id);
  await ui.tap('Start the daily round');
  await expect(ui.part('prompt')).toBeVisible();
});

test('confetti is left out when the device asks for less motion', async ({ ui }) => {
  await ui.firstRun({ dailyGoal: 5 });
  for (const [reducedMotion, bursts] of [
    ['no-preference', 1],
    ['reduce', 0],
  ]) {
    await ui.page.emulateMedia({ reducedMotion });
    await ui.startRound();
    await ui.play(5);
    await ui.tap('Stop');
    await ui.text('You met today’s goal.').waitFor();
    expect(await ui.page.getByTestId('confetti').count()).toBe(bursts);
    await ui.relaunchAs('Ana', TUESDAY);
  }
});
