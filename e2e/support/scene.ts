import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { test } from './fixtures';
import { listClippedTexts, measureScrollOverflow, waitForStableLayout } from './layout';
import type { Phone } from './phone';
import {
  ACCESSIBILITY_VARIANTS,
  applyVariant,
  DEFAULT_VARIANT,
  getVariantName,
  listScreenshotVariants,
} from './variants';

const SCREENSHOT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? path.join(__dirname, '..', '..', 'screenshots');
const STATE_PATTERN = new RegExp(process.env.STATES ?? '');
const VARIANT_PATTERN = new RegExp(process.env.VARIANTS ?? '');
const MIN_FULL_CAPTURE_OVERFLOW = 40;
const MAX_FULL_CAPTURE_HEIGHT = 2400;

export interface SceneOptions {
  sceneMode: 'accessibility' | 'screenshots';
}

interface SceneFixtures {
  /**
   * Records the phone's current state in every variant, then returns it to English, light and 390 wide.
   * A main screen is also recorded in the five other languages.
   */
  capture(phone: Phone, stateName: string, options?: { isMainScreen?: boolean }): Promise<void>;
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The preview has no frames, and this mode saves opening a second page for each analysis.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')} ${failureSummary}`,
      ),
    );
}

/** Saves the screen, and in the light theme a second picture that is tall enough for what scrolls. */
async function saveScreenshots(page: Page, filePathPrefix: string, includesFullHeight: boolean): Promise<void> {
  await page.screenshot({ path: `${filePathPrefix}.png` });
  const viewport = page.viewportSize();
  const overflow = includesFullHeight ? await measureScrollOverflow(page) : 0;
  if (viewport && overflow > MIN_FULL_CAPTURE_OVERFLOW) {
    await page.setViewportSize({ ...viewport, height: Math.min(viewport.height + overflow, MAX_FULL_CAPTURE_HEIGHT) });
    await waitForStableLayout(page);
    await page.screenshot({ path: `${filePathPrefix}.full.png` });
  }
}

/** Declares a scene: a script that drives the app through states and calls `capture` at each. */
export const scene = test.extend<SceneOptions & SceneFixtures>({
  sceneMode: ['accessibility', { option: true }],
  capture: ({ sceneMode }, provide) =>
    provide(async (phone, stateName, { isMainScreen = false } = {}) => {
      if (!STATE_PATTERN.test(stateName)) {
        return;
      }
      const { page } = phone;
      // The pointer would leave a hover state, which a phone does not have.
      await page.mouse.move(0, 0);
      const variants = sceneMode === 'accessibility' ? ACCESSIBILITY_VARIANTS : listScreenshotVariants(isMainScreen);
      for (const variant of variants.filter((candidate) => VARIANT_PATTERN.test(getVariantName(candidate)))) {
        const captureName = `${stateName}.${getVariantName(variant)}`;
        await applyVariant(phone, variant);
        for (const finding of await listClippedTexts(page)) {
          console.log(`${captureName} ${finding}`);
        }
        if (sceneMode === 'accessibility') {
          expect.soft(await listSeriousViolations(page), `axe violations in ${captureName}`).toEqual([]);
        } else {
          await saveScreenshots(page, path.join(SCREENSHOT_DIRECTORY, captureName), variant.colorScheme === 'light');
        }
      }
      await applyVariant(phone, DEFAULT_VARIANT);
    }),
});
