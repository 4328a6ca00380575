import type { Page } from '@playwright/test';

import { waitForStableLayout } from './layout';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

const STYLE_ELEMENT_ID = 'text-scale';

function reportFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate((scale) => {
    window.foredueFontScale = scale;
    visualViewport?.dispatchEvent(new Event('resize'));
  }, fontScale);
}

/**
 * Enlarges the text that is on the page now, as a phone's text size setting does.
 * React Native Web drops `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from React's tree.
 */
export async function applyTextScale(page: Page, textScale: number): Promise<void> {
  await reportFontScale(page, textScale);
  await waitForStableLayout(page);
  await page.evaluate(
    ({ scale, styleElementId }) => {
      const rules = [
        ...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] > span, input, textarea'),
      ].map((element, index) => {
        let elementScale = scale;
        const [, ownFiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
        for (let fiber: Fiber | null = ownFiber; fiber; fiber = fiber.return) {
          const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
          if (allowFontScaling === false || maxFontSizeMultiplier) {
            elementScale = allowFontScaling === false ? 1 : Math.min(scale, maxFontSizeMultiplier ?? scale);
            break;
          }
        }
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.dataset.textIndex = String(index);
        return `[data-text-index="${index}"] {
          font-size: calc(${fontSize} * ${elementScale}) !important;
          line-height: calc(${lineHeight} * ${elementScale}) !important;
        }`;
      });
      const style = Object.assign(document.createElement('style'), { id: styleElementId, textContent: rules.join('') });
      document.head.append(style);
    },
    { scale: textScale, styleElementId: STYLE_ELEMENT_ID },
  );
}

export async function resetTextScale(page: Page): Promise<void> {
  await reportFontScale(page, 1);
  await page.evaluate((styleElementId) => {
    document.getElementById(styleElementId)?.remove();
    document.querySelectorAll('[data-text-index]').forEach((element) => element.removeAttribute('data-text-index'));
  }, STYLE_ELEMENT_ID);
}
