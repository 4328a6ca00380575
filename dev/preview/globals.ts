import type { AppServices } from '@/services/createAppServices';

import type { PreviewPlatform } from './createPreviewPlatform';

declare global {
  /** The preview's interface to Playwright and to the browser's console. */
  interface Window {
    foreduePlatform: PreviewPlatform;
    foredueServices: Promise<AppServices>;
    /** Set before the bundle loads to use another API than that of `npm run dev`. */
    foredueApiUrl?: string;
    /** The text size to report from the next resize event on. */
    foredueFontScale?: number;
    /** Set before the bundle loads to prepare the fakes for a cold start. */
    configureForeduePlatform?: (platform: PreviewPlatform) => void;
  }
}
