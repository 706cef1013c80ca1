import { demoBackup } from './backups';

async function setUp(ui, at) {
  await at('welcome', ui.button('Get started'));
  await ui.tap('Get started');
  await at('create-pin', ui.text('Choose 4 digits'));
  await ui.enterPin();
  await ui.enterPin();
  await at('create-profile', ui.heading('Create profile'));
  await ui.saveProfile({ name: 'Maximiliana Okonkwo' });
}

async function visitTabs(ui, at, history) {
  for (const tab of ['Skills', 'Badges', 'Deals']) {
    await ui.openTab(tab);
    await at(`${tab.toLowerCase()}-${history}`, ui.heading(tab));
  }
  await ui.openTab('Home');
  await at(`home-${history}`, ui.button(/^Start round/));
}

async function lookAroundEmpty(ui, at) {
  await visitTabs(ui, at, 'empty');
  await ui.openTab('Skills');
  await ui.part('skill').first().click();
  await at('skill-practice-empty', ui.button('Start the daily round'));
  await ui.tap('Stop');
  await at('summary-empty', ui.text('Answered'));
  await ui.tap('Done');
  await ui.tap('Switch profile');
  await ui.tap(/^Parent/);
  await at('pin-entry', ui.text('Enter your PIN'));
  await ui.enterPin();
  await ui.tap('Dashboard');
  await at('dashboard-empty', ui.heading('No practice yet'));
  await ui.tap('Back');
  await ui.tap('Deals to approve');
  await at('deal-review-empty', ui.heading('No open deals'));
  await ui.tap('Back');
}

async function restoreFamily(ui, at) {
  await ui.tap('Backup & Export');
  await ui.chooseFile('Restore backup', {
    name: 'notes.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('hi'),
  });
  await at('backup-refused', ui.text("This file isn't a valid backup"));
  await ui.chooseFile('Restore backup', await demoBackup());
  await at('restore-confirm', ui.button('Replace all data'));
  await ui.tap('Replace all data');
  await ui.download('Export backup');
  await ui.download('Export answer history (CSV)');
  await at('backup', ui.text('Backup restored.'));
  await ui.tap('Back');
}

async function supervise(ui, at) {
  await at('parent-home', ui.button('Edit Theo'));
  await ui.tap('Dashboard');
  await at('dashboard', ui.heading('Accuracy'));
  await at('dashboard-misses', ui.part('missed-question').first());
  await ui.tap('Back');
  await ui.tap(/^Deals to approve/);
  await at('deal-review', ui.button('Approve'));
  await ui.tap('Approve');
  await ui.text('0/300').waitFor();
  await ui.tap('Back');
  await ui.tap('Edit Theo');
  await at('profile-editor', ui.heading('Edit profile'));
  await ui.tap('Delete profile');
  await at('delete-confirm', ui.heading('Delete Theo?'));
  await ui.tap('Cancel');
  await ui.tap('Save');
  await ui.tap('Change PIN');
  await at('change-pin', ui.text('Enter your current PIN'));
  for (const pin of [undefined, '1357', '1357']) await ui.enterPin(pin);
  await at('pin-changed', ui.heading('PIN changed'));
  await ui.tap('Done');
  await ui.tap('Exit parent mode');
}

async function practice(ui, at) {
  await at('picker', ui.text('Theo'));
  await ui.openProfile('Ana');
  await at('home-due', ui.heading('Today'));
  await ui.startRound();
  await at('question', ui.part('prompt'));
  await ui.answer(false);
  await at('answer-wrong', ui.button('Next'));
  await ui.tap('See the rule');
  await at('lesson', ui.heading('The rule'));
  await ui.tap('Back to the question');
  while (!(await ui.text('Goal met').isVisible())) {
    await ui.tap('Next');
    await ui.answer();
  }
  await at('answer-right', ui.button('Next'));
  await ui.tap('Finish');
  await at('summary', ui.text('Answered'));
  await ui.tap('Done');
  await visitTabs(ui, at, 'full');
}

async function aimHigher(ui, at) {
  await ui.tap(/Change goal$/);
  await ui.pick('Master a skill');
  await at('goal-picker', ui.heading('Pick a goal'));
  await ui.tap('Save');
  await ui.openTab('Deals');
  await ui.proposeDeal();
  await at('deal-confirm', ui.button('Send to parent'));
  await ui.tap('Edit');
  await at('propose-deal', ui.heading('Propose a deal'));
  await ui.tap('Propose');
  await ui.tap('Send to parent');
  await ui.tap('Switch profile');
  await ui.tap(/^Parent/);
  for (let tries = 0; tries < 5; tries += 1) await ui.enterPin('0000');
  await at('pin-locked', ui.heading('Too many wrong tries'));
}

/** Uses every screen of a freshly launched app, empty and full, calling `inspect(name)` at each stop. */
export async function tourEveryScreen(ui, inspect) {
  async function at(name, landmark) {
    await landmark.scrollIntoViewIfNeeded();
    await inspect(name);
  }
  for (const leg of [setUp, lookAroundEmpty, restoreFamily, supervise, practice, aimHigher])
    await leg(ui, at);
}
