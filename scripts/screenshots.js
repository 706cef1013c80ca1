// Pictures every screen at three sizes in dist/screenshots, and redraws the README's strip.
import fs from 'node:fs';
import { chromium } from '@playwright/test';
import { colors } from '../src/styles/colors';
import { createDriver } from '../test/browser/support/driver';
import { tourEveryScreen } from '../test/browser/support/tour';
import { chromiumOptions } from './chromium';
import { serveWebBuild } from './serve';

const SIZES = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};
const STRIP = ['home-full', 'answer-wrong', 'lesson', 'skills-full', 'dashboard'];
const SETTLE_MS = 450;

const pathFor = (size, name) => `dist/screenshots/${size}/${name}.png`;

async function shootTour(browser, url, size) {
  const page = await browser.newPage({ viewport: SIZES[size] });
  const ui = createDriver(page, url);
  await ui.launch();
  await tourEveryScreen(ui, async (name) => {
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: pathFor(size, name) });
  });
}

async function drawStrip(browser) {
  const page = await browser.newPage();
  const pictures = STRIP.map(
    (name) =>
      `<img src="data:image/png;base64,${fs.readFileSync(pathFor('phone', name), 'base64')}">`,
  );
  await page.setContent(`
    <style>
      div { display: inline-flex; gap: 20px; padding: 20px; background: ${colors.deep} }
      img { border-radius: 24px }
    </style>
    <div>${pictures.join('')}</div>`);
  await page.locator('div').screenshot({ path: 'docs/screens.png' });
}

async function shoot() {
  const server = await serveWebBuild();
  const browser = await chromium.launch(chromiumOptions());
  await Promise.all(Object.keys(SIZES).map((size) => shootTour(browser, server.url, size)));
  await drawStrip(browser);
  await browser.close();
  server.close();
}

shoot();
