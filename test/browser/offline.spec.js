import { SCREENS_BY_STAGE, STUDENT_TABS } from '../../src/navigation/routes';
import { expect, test } from './support/fixture';
import { tourEveryScreen } from './support/tour';

const ROUTES = new Set([...Object.values(SCREENS_BY_STAGE), STUDENT_TABS].flatMap(Object.keys));

test('check 12: every screen works with the network cut, and asks for nothing', async ({
  ui,
  context,
}) => {
  await ui.launch();
  await ui.button('Get started').waitFor();
  await ui.page.waitForLoadState('networkidle');
  await context.setOffline(true);
  const requests = [];
  context.on('request', (request) => requests.push(request.url()));

  const visited = new Set();
  await tourEveryScreen(ui, async () => {
    const ids = await ui
      .part(/^route-/)
      .evaluateAll((views) => views.map((view) => view.dataset.testid));
    for (const id of ids) visited.add(id.replace('route-', ''));
  });
  expect(visited).toEqual(ROUTES);
  expect(requests).toEqual([]);
});

test('the monitor catches each way of asking, even of the app’s own server', async ({
  ui,
  findings,
  appUrl,
}) => {
  await ui.launch();
  await ui.page.evaluate(() => {
    fetch('/index.html?leak').catch(() => {});
    navigator.sendBeacon('/index.html');
    new Image().src = '/pixel.png';
    new WebSocket(`ws://${location.host}/socket`);
    new RTCPeerConnection();
  });
  await expect
    .poll(() => [...findings.attempts].sort())
    .toEqual([
      `GET ${appUrl}/index.html?leak`,
      `GET ${appUrl}/pixel.png`,
      `POST ${appUrl}/index.html`,
      'RTCPeerConnection',
      `WebSocket ${appUrl.replace('http', 'ws')}/socket`,
    ]);

  // These findings were made on purpose, so they must not fail this test as it ends.
  await ui.page.close();
  findings.attempts.length = 0;
  findings.errors.length = 0;
});
