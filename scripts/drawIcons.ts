// Draws every image in assets/. Run with `npm run generate:icons` after changing a shape or a colour.
import path from 'node:path';

import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from '../e2e/support/chromium';

const ASSET_DIRECTORY = path.join(__dirname, '..', 'assets');
const CORAL = '#D66A4E';
const NAVY = '#1A1A2E';
const OFF_WHITE = '#FAFAF8';

/**
 * The mark, in a 100 × 100 box: a billing cycle that has not closed yet, with a dot for the due date
 * ahead of it and a tick for having dealt with it in time.
 */
function drawMark(ringColor: string, detailColor: string, scale: number): string {
  return `
    <g transform="translate(50 50) scale(${scale})" fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path d="M 39.85 -3.49 A 40 40 0 1 1 3.49 -39.85" stroke="${ringColor}" stroke-width="13" />
      <circle cx="28.28" cy="-28.28" r="8.5" fill="${detailColor}" />
      <path d="M -16 2 L -5 13 L 15 -10" stroke="${detailColor}" stroke-width="11" />
    </g>`;
}

function drawBackground(cornerRadius: number): string {
  return `
    <linearGradient id="background" x2="1" y2="1">
      <stop stop-color="#2B2F4F" /><stop offset="1" stop-color="${NAVY}" />
    </linearGradient>
    <rect width="100" height="100" rx="${cornerRadius}" fill="url(#background)" />`;
}

/** Draws a 24-unit glyph inside the safe zone of an Android adaptive icon. */
function drawShortcut(pathData: string): string {
  return `
    <path d="${pathData}" transform="translate(50 50) scale(1.7) translate(-12 -12)"
      fill="none" stroke="${CORAL}" stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round" />`;
}

const IMAGES = [
  { name: 'icon', size: 1024, content: drawBackground(0) + drawMark(CORAL, OFF_WHITE, 0.68) },
  // The app's own screens show this small copy.
  { name: 'logo', size: 288, content: drawBackground(22.5) + drawMark(CORAL, OFF_WHITE, 0.68) },
  { name: 'adaptive-icon', size: 1024, content: drawMark(CORAL, OFF_WHITE, 0.46) },
  { name: 'monochrome-icon', size: 1024, content: drawMark('white', 'white', 0.46) },
  { name: 'splash-light', size: 768, content: drawMark(CORAL, NAVY, 1) },
  { name: 'splash-dark', size: 768, content: drawMark(CORAL, OFF_WHITE, 1) },
  { name: 'notification-icon', size: 96, content: drawMark('white', 'white', 0.95) },
  { name: 'shortcut-add', size: 432, content: drawShortcut('M12 5v14M5 12h14') },
  {
    name: 'shortcut-scan',
    size: 432,
    content: drawShortcut(
      'M4 8V6a2 2 0 0 1 2-2h2M16 4h2a2 2 0 0 1 2 2v2M20 16v2a2 2 0 0 1-2 2h-2M8 20H6a2 2 0 0 1-2-2v-2M7 12h10',
    ),
  },
  { name: 'shortcut-expiring', size: 432, content: drawShortcut('M12 3a9 9 0 1 0 0 18a9 9 0 0 0 0-18M12 7.5v4.5l3 2') },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  for (const { name, size, content } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<body style="margin: 0"><svg style="display: block" viewBox="0 0 100 100">${content}</svg>`);
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, `${name}.png`), omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
