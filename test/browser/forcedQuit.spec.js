import { setTimeout as sleep } from 'node:timers/promises';
import { seededRandom } from '../../dev/seededRandom';
import { addDays } from '../../src/domain/dates';
import { MONDAY } from '../support/testApp';
import { createDriver } from './support/driver';
import { expect, test as base } from './support/fixture';

const KILLS = Number(process.env.KILLS ?? 10);
const KILLS_A_DAY = 8;

// Each pair must agree however an answer's transaction was cut short.
const LEDGERS = `SELECT
  (SELECT count(*) FROM Answer) AS answers,
  (SELECT total(timesSeen) FROM CardState) AS answersByCards,
  (SELECT total(answered) FROM DayLog) AS answersByDays,
  (SELECT count(*) FROM Answer WHERE NOT correct) AS misses,
  (SELECT total(timesMissed) FROM CardState) AS missesByCards,
  (SELECT total(answered - correct) FROM DayLog) AS missesByDays,
  (SELECT xp FROM Profile) AS xp,
  (SELECT total(3 + 7 * correct) FROM Answer) + (SELECT total(20 * goalMet) FROM DayLog) AS xpEarned,
  (SELECT integrity_check FROM pragma_integrity_check) AS integrity`;

// `start` launches a browser of the test's own on one profile folder, and `kill` ends it with SIGKILL.
const test = base.extend({
  async start({ playwright, launchOptions, viewport, appUrl, watch }, provide, testInfo) {
    let context;
    await provide(async () => {
      context = await playwright.chromium.launchPersistentContext(testInfo.outputPath('device'), {
        ...launchOptions,
        viewport,
      });
      await watch(context);
      const session = await context.browser().newBrowserCDPSession();
      const { processInfo } = await session.send('SystemInfo.getProcessInfo');
      const { id } = processInfo.find(({ type }) => type === 'browser');
      // The browser leads its own process group, so this takes its renderers and storage service too.
      const kill = () => Promise.all([context.waitForEvent('close'), process.kill(-id, 'SIGKILL')]);
      return { ui: createDriver(await context.newPage(), appUrl), kill };
    });
    await context.close();
  },
});

// Reports from inside the page, since nothing can be asked of it after the kill.
function reportEachLock() {
  let wasLocked = false;
  new MutationObserver(() => {
    const isLocked = document.querySelector('[data-testid=explanation]') !== null;
    if (isLocked && !wasLocked) window.reportLock();
    wasLocked = isLocked;
  }).observe(document.body, { childList: true, subtree: true });
}

test('check 6: Stop and a forced quit keep the answers, the XP and the day', async ({ start }) => {
  const first = await start();
  await first.ui.firstRun();
  await first.ui.startRound();
  await first.ui.play(4, (index) => index > 0);
  await first.ui.tap('Stop');
  await first.kill();

  const { ui } = await start();
  await ui.relaunchAs('Ana');
  await expect(ui.text('4/10')).toBeVisible();
  await expect(ui.text('33 XP')).toBeVisible();
  expect(await ui.sql(LEDGERS)).toMatchObject([{ answers: 4, answersByDays: 4, missesByDays: 1 }]);
});

test(`${KILLS} kills at random moments lose no locked answer`, async ({ start }) => {
  test.setTimeout(KILLS * 40_000);
  const random = seededRandom(KILLS);
  let { ui, kill } = await start();
  await ui.firstRun({ dailyGoal: 5 });
  let stored = 0;
  let cutShort = 0;

  for (let kills = 1; kills <= KILLS; kills += 1) {
    let locked = stored;
    await ui.page.exposeFunction('reportLock', () => (locked += 1));
    await ui.page.evaluate(reportEachLock);
    await ui.startRound();
    const calm = await ui.play(Math.floor(random() * 3), () => random() < 0.7);
    const tapped = stored + calm.length + 1;

    const choice = ui.choiceFor(await ui.question(), random() < 0.7);
    await expect(choice).toBeEnabled();
    expect(locked).toBe(tapped - 1);
    await choice.dispatchEvent('click');
    await sleep(random() ** 2 * 80);
    await kill();

    ({ ui, kill } = await start());
    await ui.relaunchAs('Ana', addDays(MONDAY, Math.floor(kills / KILLS_A_DAY)));
    const [{ answers, misses, xp, ...others }] = await ui.sql(LEDGERS);
    expect(answers).toBeGreaterThanOrEqual(locked);
    expect(answers).toBeLessThanOrEqual(tapped);
    expect(others).toEqual({
      answersByCards: answers,
      answersByDays: answers,
      missesByCards: misses,
      missesByDays: misses,
      xpEarned: xp,
      integrity: 'ok',
    });
    stored = answers;
    cutShort += tapped - answers;
  }
  console.log(
    `${KILLS} kills: ${stored} answers kept, ${cutShort} taps cut off before they locked.`,
  );
});
