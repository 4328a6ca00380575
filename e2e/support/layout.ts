import type { Page } from '@playwright/test';

/** Resolves when the fonts have loaded and the DOM has stopped changing, or after a second of constant animation. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const STABLE_FRAME_COUNT = 6;
    const MAX_FRAME_COUNT = 60;
    await document.fonts.ready;
    let unchangedFrameCount = 0;
    const observer = new MutationObserver(() => (unchangedFrameCount = 0));
    observer.observe(document.body, { attributes: true, characterData: true, childList: true, subtree: true });
    for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT && unchangedFrameCount < STABLE_FRAME_COUNT; frameIndex++) {
      await new Promise(requestAnimationFrame);
      unchangedFrameCount++;
    }
    observer.disconnect();
  });
}

/** Returns how many pixels of content the foremost vertical scroll view hides. */
export function measureScrollOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight * 0.7);
    while (element && getComputedStyle(element).overflowY !== 'auto') {
      element = element.parentElement;
    }
    return element ? element.scrollHeight - element.clientHeight : 0;
  });
}

/** Describes each visible text that is truncated, extends past the screen's side or wraps inside a word. */
export function listClippedTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const findings = new Set<string>();
    const range = document.createRange();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const text = node.textContent ?? '';
      const element = node.parentElement;
      if (!element?.checkVisibility({ opacityProperty: true }) || !/[\p{L}\p{N}]/u.test(text)) {
        continue;
      }
      if (element.closest('[aria-hidden="true"]')?.matches(':has([role])')) {
        continue; // A screen behind the current one.
      }

      let scrollView: Element | null = element;
      while (scrollView && getComputedStyle(scrollView).overflowX !== 'auto') {
        scrollView = scrollView.parentElement;
      }
      range.selectNodeContents(node);
      const { left, right } = range.getBoundingClientRect();
      const style = getComputedStyle(element);
      const isTooWide = style.overflowX === 'hidden' && element.scrollWidth > element.clientWidth;
      const isTooTall = style.webkitLineClamp !== 'none' && element.scrollHeight > element.clientHeight + 4;
      if (isTooWide || isTooTall) {
        findings.add(`truncated: ${text}`);
      } else if (!scrollView && (left < -1 || right > innerWidth + 1)) {
        findings.add(`off screen: ${text}`);
      }

      for (const { 0: word, index } of text.matchAll(/[\p{Script=Latin}\p{Script=Devanagari}\d]{2,}/gu)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (new Set([...range.getClientRects()].map((rectangle) => Math.round(rectangle.top))).size > 1) {
          findings.add(`wraps inside a word: ${word}`);
        }
      }
    }
    return [...findings];
  });
}
