import { test as base, expect } from '@playwright/test';
import { serveWebBuild } from '../../../scripts/serve';
import { tapDevice } from './deviceTaps';
import { createDriver } from './driver';
import { monitorNetwork } from './networkMonitor';

export { expect };

// Every browser test runs under this. Any use of the network, or any console error, fails the test.
export const test = base.extend({
  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture’s needs from this pattern.
    async ({}, provide) => {
      const server = await serveWebBuild();
      await provide(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],

  /** Puts a browser context under watch. Only a test that launches its own browser needs to call it. */
  async watch({ appUrl }, provide) {
    const watched = [];
    const errors = [];
    await provide(async (context) => {
      const attempts = await monitorNetwork(context, appUrl);
      watched.push(attempts);
      context.on('weberror', (failure) => errors.push(failure.error().stack));
      context.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      await context.addInitScript(tapDevice);
      return { attempts, errors };
    });
    expect(watched.flat(), 'network use').toEqual([]);
    expect(errors, 'console errors').toEqual([]);
  },

  findings: [({ context, watch }, provide) => watch(context).then(provide), { auto: true }],

  ui: ({ page, appUrl }, provide) => provide(createDriver(page, appUrl)),
});
