// Renders the logo to the PNG files that app.config.js references.
import { chromium } from '@playwright/test';

import { lightColors } from '../src/theme/colors';
import { MARK_SIZE, MARK_STONES } from '../src/theme/mark';
import { getLaunchOptions } from './chromium';

interface IconSpecification {
  fileName: string;
  size: number;
  /** The logo's width as a fraction of `size`. */
  markScale: number;
  background?: string;
  /** Replaces the stones' colors. */
  fill?: string;
}

const ICONS: IconSpecification[] = [
  { fileName: 'icon.png', size: 1024, markScale: 0.58, background: lightColors.primaryTint },
  { fileName: 'adaptive-icon.png', size: 1024, markScale: 0.42 },
  { fileName: 'monochrome-icon.png', size: 1024, markScale: 0.42, fill: 'black' },
  { fileName: 'splash-icon.png', size: 512, markScale: 0.6 },
  { fileName: 'notification-icon.png', size: 96, markScale: 0.85, fill: 'white' },
];

function buildPage({
  size,
  markScale,
  background = 'transparent',
  fill,
}: IconSpecification): string {
  const stones = MARK_STONES.map(({ color, ...shape }) => {
    const attributes = Object.entries(shape).map(([name, value]) => `${name}="${value}"`);
    return `<rect ${attributes.join(' ')} fill="${fill ?? lightColors[color]}"/>`;
  });
  return `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
    <svg width="${size * markScale}" viewBox="0 0 ${MARK_SIZE} ${MARK_SIZE}">${stones.join('')}</svg></body>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
    await page.setContent(buildPage(icon));
    await page.screenshot({ path: `assets/${icon.fileName}`, omitBackground: !icon.background });
  }
  await browser.close();
}

void generateIcons();
