import axe from 'axe-core';
import { bank } from '../../src/content/bank';
import { by, firstBy } from '../../src/domain/ordering';
import { recordAnswer } from '../../src/services/round';
import { addStudent } from '../support/testApp';
import { backupAfter } from './support/backups';
import { expect, test } from './support/fixture';
import { doubleTextSize } from './support/largeText';
import { tourEveryScreen } from './support/tour';

const WCAG_A_AND_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const longest = (items, textOf) =>
  firstBy(
    items,
    by((item) => -textOf(item).length),
  );
const longestNote = ({ notes }) => longest(notes, (note) => note ?? '');

// Missed yesterday, so today's round opens with exactly these.
async function startRoundOn(ui, questions) {
  const backup = await backupAfter(async (app) => {
    const profileId = await addStudent(app);
    for (const question of questions) {
      const chosenIndex = question.correctIndex === 0 ? 1 : 0;
      await recordAnswer(app, { profileId, question, phase: 'new' }, { chosenIndex, msTaken: 1 });
    }
  });
  await ui.firstRunFrom(backup, '2027-03-02');
  await ui.openProfile();
  await ui.startRound();
  await ui.part('prompt').waitFor();
}

// True when the text is not cut short, and scrolling uncovers both its first and its last line.
const canBeReadWhole = (locator) =>
  locator.evaluate((element) => {
    const shows = (block, edge, inward) => {
      element.scrollIntoView({ block });
      const box = element.getBoundingClientRect();
      const corners = [box.left + 20, box.right - 20].map(
        (x) => document.elementsFromPoint(x, box[edge] + inward)[0],
      );
      return (
        box.left >= 0 &&
        box.right <= innerWidth &&
        corners.every((top) => element.parentElement.contains(top))
      );
    };
    const isClipped =
      element.scrollWidth > element.clientWidth + 1 ||
      element.scrollHeight > element.clientHeight + 1;
    return !isClipped && shows('start', 'top', 4) && shows('end', 'bottom', -4);
  });

test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

test('axe finds no WCAG A or AA violation on any screen', async ({ ui }) => {
  await ui.page.addInitScript(axe.source);
  await ui.launch();
  const found = [];
  await tourEveryScreen(ui, async (stop) => {
    const { violations } = await ui.page.evaluate(
      (runOnly) => window.axe.run({ runOnly }),
      WCAG_A_AND_AA,
    );
    found.push(
      ...violations.map(({ id, nodes }) => `${stop}: ${id} at ${nodes[0].html.slice(0, 160)}`),
    );
  });
  expect(found).toEqual([]);
});

for (const textSize of [100, 200]) {
  test(`Large text: the longest prompt, choices and feedback read whole at ${textSize}%`, async ({
    ui,
  }) => {
    const unread = new Set([
      longest(bank.questions, ({ instruction = '', prompt }) => instruction + prompt),
      longest(bank.questions, ({ choices }) => choices.join('')),
      longest(bank.questions, (question) => question.explanation + longestNote(question)),
    ]);
    await startRoundOn(ui, unread);
    if (textSize === 200) await doubleTextSize(ui.page);
    await expect(ui.part('prompt')).toHaveCSS('font-size', `${(21 * textSize) / 100}px`);

    while (unread.size > 0) {
      const question = await ui.question();
      expect(unread.delete(bank.byId.get(question.id))).toBe(true);
      for (const part of [ui.part('prompt'), ...(await ui.part('choice').all())]) {
        expect(await canBeReadWhole(part)).toBe(true);
      }
      const worstPick = question.choices[question.notes.indexOf(longestNote(question))];
      await ui.part('choice').nth(question.shown.indexOf(worstPick)).click();

      await expect(ui.heading('Not quite')).toBeInViewport();
      for (const part of ['prompt', 'note', 'explanation']) {
        expect(await canBeReadWhole(ui.part(part))).toBe(true);
        await expect(ui.button('Stop')).toBeInViewport({ ratio: 1 });
        await expect(ui.button('Next')).toBeInViewport({ ratio: 1 });
      }
      await ui.tap('Next');
    }
  });
}

test('Screen reader: it says "blank", spells its and it’s, and announces the verdict', async ({
  ui,
}) => {
  const question = bank.questions.find(
    ({ choices }) => choices.includes('its') && choices.includes('it’s'),
  );
  await startRoundOn(ui, [question]);
  await expect(ui.part('prompt')).toHaveAccessibleName(question.prompt.replace('___', 'blank'));
  await expect(ui.button('its (its spelled I T S)')).toBeVisible();
  await expect(ui.button('it’s (it’s spelled I T apostrophe S)')).toBeVisible();

  await ui.answer(false);
  await expect(ui.page.getByRole('alert')).toContainText('Not quite');
  await expect(ui.page.getByRole('alert')).toContainText(question.explanation);
});
