import { expect, test } from './support/fixture';

async function sendDeal(ui, deal) {
  await ui.proposeDeal(deal);
  await ui.tap('Send to parent');
  await ui.heading('Deals').waitFor();
}

test('check 7: a deal is proposed, approved, met on the third goal day and rewarded', async ({
  ui,
}) => {
  await ui.firstRun({ dailyGoal: 5 });
  await ui.openTab('Deals');
  await expect(ui.heading('Propose your first deal')).toBeVisible();
  await sendDeal(ui, { type: 'Goal days', target: '3', reward: 'movie night' });
  await expect(ui.part('deal')).toContainText('Proposed');

  await ui.tap('Switch profile');
  await ui.enterParentMode();
  await ui.tap('Deals to approve 1');
  await ui.tap('Approve');
  await ui.text('Approved').waitFor();

  for (const [daysMet, date] of ['2027-03-01', '2027-03-02', '2027-03-03'].entries()) {
    await ui.relaunchAs('Ana', date);
    await expect(ui.part('deal')).toContainText(`${daysMet}/3`);
    await ui.startRound();
    await ui.play(5);
  }
  await ui.tap('Stop');
  await expect(ui.text('Deal met: movie night')).toBeVisible();
  await ui.tap('Done');
  await expect(ui.part('deal').getByText('Met', { exact: true })).toBeVisible();

  await ui.tap('Switch profile');
  await ui.enterParentMode();
  await ui.tap(/1 met deal is waiting/);
  await ui.tap('Mark rewarded');
  await ui.text('Rewarded').waitFor();
  await ui.relaunchAs('Ana');
  await ui.openTab('Deals');
  await expect(ui.part('deal')).toContainText('Rewarded');
});

test('five open deals are the most, until a parent declines or cancels one', async ({ ui }) => {
  await ui.firstRun();
  await ui.openTab('Deals');
  for (const reward of ['a', 'b', 'c', 'd', 'e']) await sendDeal(ui, { reward });
  await expect(ui.text(/^You have 5 open deals/)).toBeVisible();
  await expect(ui.button('Propose')).toHaveCount(0);

  await ui.tap('Switch profile');
  await expect(ui.button('Parent 5 deals are waiting')).toBeVisible();
  await ui.enterParentMode();
  await ui.tap('Deals to approve 5');
  await ui.tap('Decline');
  await ui.text('Declined').waitFor();
  await ui.tap('Cancel deal');
  await ui.heading('Cancel this deal?').waitFor();
  await ui.tap('Cancel deal');
  await ui.text('Canceled').waitFor();
  await expect(ui.part('deal')).toHaveCount(5);

  await ui.relaunchAs('Ana');
  await ui.openTab('Deals');
  await expect(ui.part('deal')).toContainText([
    'Proposed',
    'Proposed',
    'Proposed',
    'Declined',
    'Canceled',
  ]);
  await expect(ui.button('Propose')).toBeVisible();
});

test('a faulty deal says what is wrong, and what was typed isn’t lost without a question', async ({
  ui,
}) => {
  await ui.firstRun();
  await ui.openTab('Deals');
  await ui.proposeDeal({ target: '2.5', reward: 'x'.repeat(61) });
  await expect(ui.page.getByRole('alert')).toHaveText([
    'Enter a whole number from 1 to 9999.',
    'Describe the reward in 1 to 60 characters.',
  ]);
  await ui.tap('Back');
  await ui.tap('Keep editing');
  await expect(ui.page.getByRole('textbox', { name: 'Reward' })).toHaveValue('x'.repeat(61));
  await ui.tap('Back');
  await ui.tap('Discard');
  await expect(ui.heading('Propose your first deal')).toBeVisible();
});

test('a goal can’t be one already reached, fills on Home, and invites the next when complete', async ({
  ui,
}) => {
  const bar = ui.page.getByRole('progressbar', { name: 'Reach a streak of 1 day' });
  await ui.firstRun({ dailyGoal: 5 });
  await ui.tap(/^Pick a goal/);
  await ui.type('Target level', '1');
  await ui.tap('Save');
  await expect(ui.text('You’ve already reached that. Aim higher.')).toBeVisible();
  await ui.pick('Reach a streak');
  await ui.type('Target days', '1');
  await ui.tap('Save');
  await ui.text('Change goal').waitFor();
  await expect(bar).toHaveAttribute('aria-valuenow', '0');

  await ui.startRound();
  await ui.play(5);
  await ui.tap('Stop');
  await ui.tap('Done');
  await expect(bar).toHaveAttribute('aria-valuenow', '100');
  await expect(ui.text('Goal complete. Pick your next one.')).toBeVisible();
});
