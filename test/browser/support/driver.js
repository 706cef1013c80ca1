import { DEMO_PIN } from '../../../dev/demoFamily';
import { bank } from '../../../src/content/bank';
import { MONDAY } from '../../support/testApp';

const sameSet = (a, b) => a.length === b.length && a.every((item) => b.includes(item));

/** Uses the app through its screens, as a family would. */
export function createDriver(page, appUrl) {
  const named = (role) => (name) =>
    page.getByRole(role, { name, exact: true }).filter({ visible: true });
  const ui = {
    page,
    button: named('button'),
    heading: named('heading'),
    figure: named('group'),
    text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    part: (testId) => page.getByTestId(testId).filter({ visible: true }),
    tap: (name) => ui.button(name).last().click(),
    pick: (name) => named('radio')(name).click(),
    openTab: (name) => named('tab')(name).click(),
    type: (name, text) => named('textbox')(name).fill(text),

    launch: (date = MONDAY) => page.goto(date ? `${appUrl}/?date=${date}` : appUrl),

    async enterPin(pin = DEMO_PIN) {
      for (const digit of pin) await ui.tap(digit);
    },

    async createPin() {
      await ui.tap('Get started');
      await ui.enterPin();
      await ui.enterPin();
      await ui.heading('Create profile').waitFor();
    },

    async saveProfile({ name = 'Ana', grade = 6, dailyGoal = 10 } = {}) {
      await ui.type('Name', name);
      await ui.pick(`Grade ${grade}`);
      if (dailyGoal === 5) await ui.tap('Lower the daily goal');
      await ui.tap('Save');
    },

    /** From a fresh install to the first profile's Home. */
    async firstRun({ date, ...profile } = {}) {
      await ui.launch(date);
      await ui.createPin();
      await ui.saveProfile(profile);
      await ui.button(/^Start round/).waitFor();
    },

    async firstRunAsParent() {
      await ui.firstRun();
      await ui.tap('Switch profile');
      await ui.enterParentMode();
    },

    async openChooser(buttonName) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), ui.tap(buttonName)]);
      return chooser;
    },

    chooseFile: async (buttonName, file) => (await ui.openChooser(buttonName)).setFiles(file),

    /** From a fresh install to the Profile Picker of a family with history. */
    async firstRunFrom(backupFile, date) {
      await ui.launch(date);
      await ui.createPin();
      await ui.chooseFile('Restore a backup', backupFile);
      await ui.tap('Replace all data');
      await ui.part('profile').first().waitFor();
    },

    openProfile: (name = 'Ana') => ui.part('profile').filter({ hasText: name }).click(),

    async relaunchAs(name, date) {
      await ui.launch(date);
      await ui.openProfile(name);
    },

    async enterParentMode() {
      await ui.tap(/^Parent/);
      await ui.enterPin();
      await ui.heading('Parent mode').waitFor();
    },

    startRound: () => ui.tap(/^Start round/),

    /** The unanswered question on screen, found in the bank by what the student sees. */
    async question() {
      await ui.part('explanation').waitFor({ state: 'hidden' });
      const prompt = (await ui.part('prompt').textContent()).replace(/_+/, '___');
      const shown = await ui.part('choice').allTextContents();
      return {
        ...bank.questions.find((q) => q.prompt === prompt && sameSet(q.choices, shown)),
        shown,
      };
    },

    choiceFor: ({ shown, choices, correctIndex }, correct) =>
      ui
        .part('choice')
        .nth(shown.findIndex((text) => (text === choices[correctIndex]) === correct)),

    async answer(correct = true) {
      const question = await ui.question();
      await ui.choiceFor(question, correct).click();
      await ui.part('explanation').waitFor();
      return question;
    },

    /** Answers and moves on, `count` times. */
    async play(count, isCorrect = () => true) {
      const questions = [];
      while (questions.length < count) {
        questions.push(await ui.answer(isCorrect(questions.length)));
        await ui.tap('Next');
      }
      return questions;
    },

    async proposeDeal({ type = 'Goal days', target = '3', reward = 'movie night' } = {}) {
      await ui.tap('Propose');
      await ui.pick(type);
      await ui.type(/^Target/, target);
      await ui.type('Reward', reward);
      await ui.tap('Propose');
    },

    async download(buttonName) {
      const [download] = await Promise.all([page.waitForEvent('download'), ui.tap(buttonName)]);
      const buffer = Buffer.concat(await (await download.createReadStream()).toArray());
      return { name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer };
    },

    sql: (query) => page.evaluate((text) => window.connection.getAllAsync(text), query),

    setFaults: (faults) =>
      page.evaluate((json) => (sessionStorage.faults = json), JSON.stringify(faults)),

    setInBackground: (isHidden) => page.evaluate((value) => window.setHidden(value), isHidden),
  };
  return ui;
}
