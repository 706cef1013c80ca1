import { expect, test } from './support/fixture';

test('?demo=1 opens a family with eight weeks of history, in a database of its own', async ({
  ui,
  appUrl,
}) => {
  await ui.page.goto(`${appUrl}/?demo=1&date=2027-03-01`);
  await expect(ui.part('profile')).toContainText(['Ana', 'Theo'], { timeout: 200_000 });
  expect(await ui.sql('SELECT min(date) AS first, max(date) AS last FROM Answer')).toEqual([
    { first: '2027-01-04', last: '2027-02-28' },
  ]);
  await ui.enterParentMode();

  await ui.launch();
  await expect(ui.button('Get started')).toBeVisible();
});
