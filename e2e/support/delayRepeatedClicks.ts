/**
 * Runs in the page. The app ignores a second tap at the same point within 400 ms, and Playwright clicks faster than
 * that. When the mouse moves to a new click in that interval, this covers the page until the interval ends, so
 * Playwright retries. The two clicks of `dblclick` have no move between them and both reach the app.
 */
export function delayRepeatedClicks(): void {
  const INTERVAL_MS = 450;
  const RADIUS = 40;
  let lastClick: MouseEvent | null = null;

  addEventListener('DOMContentLoaded', () => {
    document.getElementById('root')?.addEventListener('click', (event) => (lastClick = event), true);
  });
  addEventListener(
    'mousemove',
    (event) => {
      if (!lastClick) return;
      const remainingMs = lastClick.timeStamp + INTERVAL_MS - event.timeStamp;
      if (remainingMs <= 0 || Math.hypot(event.x - lastClick.x, event.y - lastClick.y) > RADIUS) return;
      const cover = document.createElement('div');
      cover.style.cssText = 'position: fixed; inset: 0; z-index: 1000';
      document.body.append(cover);
      setTimeout(() => cover.remove(), remainingMs);
    },
    true,
  );
}
