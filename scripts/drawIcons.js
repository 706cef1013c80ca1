// Draws every icon, and the shape that the screens show, from src/assets/mark.svg.
import fs from 'node:fs';
import { chromium } from '@playwright/test';
import { colors } from '../src/styles/colors';
import { chromiumOptions } from './chromium';

// `share` is how much of the picture the mark spans. Android crops its pictures to a central circle.
const PICTURES = {
  icon: { size: 1024, share: 0.64, ink: colors.surface, ground: colors.primary },
  'adaptive-icon': { size: 1024, share: 0.44, ink: colors.surface },
  splash: { size: 1024, share: 0.66, ink: colors.primary },
  favicon: { size: 96, share: 0.76, ink: colors.surface, ground: colors.primary, radius: '22%' },
};

async function drawIcons() {
  const mark = fs.readFileSync('src/assets/mark.svg', 'utf8');
  const browser = await chromium.launch(chromiumOptions());
  for (const [name, { size, share, ink, ground = 'none', radius = 0 }] of Object.entries(
    PICTURES,
  )) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <style>
        body { margin: 0 }
        div { height: 100vh; display: grid; place-items: center; color: ${ink}; background: ${ground}; border-radius: ${radius} }
        svg { width: ${share * 100}% }
      </style>
      <div>${mark}</div>`);
    await page.screenshot({ path: `src/assets/${name}.png`, omitBackground: name !== 'icon' });
  }

  const page = await browser.newPage();
  await page.setContent(mark);
  const shape = {
    viewBox: await page.getAttribute('svg', 'viewBox'),
    outline: await page.getAttribute('path', 'd'),
  };
  fs.writeFileSync('src/assets/mark.json', `${JSON.stringify(shape, null, 2)}\n`);
  await browser.close();
}

drawIcons();
