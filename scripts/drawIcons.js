// Draws the browser app's home-screen icons, in public/icons, from src/assets/icon.svg.
import { readFileSync } from 'node:fs';
import { chromium } from 'playwright-core';
import { colors } from '../src/theme/index.js';
import { CHROMIUM } from '../tests/browser/support/launchOptions.js';

// Phones cut the filled ones to a shape of their own, so those have a margin and no corners.
const ICONS = [
  { name: 'icon-192', size: 192 },
  { name: 'icon-512', size: 512 },
  { name: 'maskable-512', size: 512, margin: '12%' },
  { name: 'apple-touch-icon', size: 180, margin: '2%' },
];

const svg = readFileSync('src/assets/icon.svg', 'utf8');
const browser = await chromium.launch({ executablePath: CHROMIUM });
for (const { name, size, margin } of ICONS) {
  const page = await browser.newPage({
    viewport: { width: size, height: size },
  });
  const ground = margin ? colors.navy : 'none';
  await page.setContent(
    `<body style="display: grid; margin: ${margin ?? 0}; background: ${ground}">${svg}`,
  );
  await page.screenshot({
    path: `public/icons/${name}.png`,
    omitBackground: true,
  });
}
await browser.close();
