import { openURL } from 'expo-linking';

import type { Links } from './types';

export function createLinksAdapter(): Links {
  return {
    async openUrl(url) {
      await openURL(url);
    },
  };
}
