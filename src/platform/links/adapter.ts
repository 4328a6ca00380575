import { openURL } from 'expo-linking';

import { LinkError } from './LinkError';
import type { Links } from './types';

export function createLinksAdapter(): Links {
  return {
    async openUrl(url) {
      await openURL(url).catch((error: unknown) => {
        throw new LinkError(error);
      });
    },
  };
}
