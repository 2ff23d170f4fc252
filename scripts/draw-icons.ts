import { execSync } from 'node:child_process';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { root } from './run.ts';

const INDIGO = '#4f46e5';

/** A pin 100 high around the origin, with a round hole. */
const PIN = `M0 50C-4 50-37 14-37-13a37 37 0 0 1 74 0C37 14 4 50 0 50Z
  M0-27a14 14 0 0 0 0 28a14 14 0 0 0 0-28Z`;

interface Picture {
  size: number;
  /** The pin's height, as a share of the picture's. */
  pin: number;
  /** The corner radius of the indigo ground, as a share of the picture. With none, there is no ground. */
  corner?: number;
}

// Phones cut their own shape out of a full square. Android's cut keeps only the middle 61%.
const pictures: Record<string, Picture> = {
  'assets/icon.png': { size: 1024, pin: 0.58, corner: 0 },
  'assets/adaptive-icon.png': { size: 1024, pin: 0.4 },
  'assets/splash.png': { size: 512, pin: 0.55, corner: 0.3 },
  'assets/favicon.png': { size: 96, pin: 0.66, corner: 0.26 },
  'public/icon-192.png': { size: 192, pin: 0.55, corner: 0 },
  'public/icon-512.png': { size: 512, pin: 0.55, corner: 0 },
};

function draw({ size, pin, corner }: Picture): string {
  const ground =
    corner === undefined
      ? ''
      : `<rect x="-50" y="-50" width="100" height="100" rx="${corner * 100}" fill="${INDIGO}"/>`;
  return `<svg width="${size}" height="${size}" viewBox="-50 -50 100 100">
    ${ground}<path d="${PIN}" transform="scale(${pin})" fill="white" fill-rule="evenodd"/></svg>`;
}

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
});
const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } });
for (const [name, picture] of Object.entries(pictures)) {
  await page.setContent(draw(picture));
  await page.locator('svg').screenshot({ path: path.join(root, 'app', name), omitBackground: true });
}
await browser.close();
