import { setStringAsync } from 'expo-clipboard';

import type { Clipboard } from './types';

export function createClipboardAdapter(): Clipboard {
  return {
    async copyText(text) {
      await setStringAsync(text);
    },
  };
}
