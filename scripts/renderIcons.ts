// Renders the app icon and the splash images. Run with `npx tsx scripts/renderIcons.ts`.
import { chromium } from '@playwright/test';

import { KEEL_PATHS } from '@/components/artwork/keelPaths';
import { darkPalette, lightPalette } from '@/lib/theme/tokens';

import { chromiumLaunchOptions } from './chromium';

const SIZE = 1024;

function drawBoat(sailColor: string, hullColor: string): string {
  return `<path d="${KEEL_PATHS.mainsail}" fill="${sailColor}"/>
    <path d="${KEEL_PATHS.jib}" fill="${sailColor}" opacity="0.6"/>
    <path d="${KEEL_PATHS.hull}" fill="${hullColor}"/>`;
}

const IMAGES = {
  icon: `<rect width="100" height="100" fill="${lightPalette.action}"/>
    <rect y="66" width="100" height="34" fill="${darkPalette.onAction}"/>
    <g transform="translate(12 11) scale(0.76)">${drawBoat(lightPalette.canvas, lightPalette.canvas)}</g>`,
  splash: drawBoat(lightPalette.action, lightPalette.text),
  'splash-dark': drawBoat(darkPalette.action, darkPalette.text),
};

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions);
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, shapes] of Object.entries(IMAGES)) {
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" display="block">${shapes}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
}

void renderIcons();
