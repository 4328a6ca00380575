import { shareAsync } from 'expo-sharing';
import { Platform, Share as SystemShare } from 'react-native';

import { getNativeUri } from '@/platform/files/nativePaths';

import type { Share } from './types';

export function createShareAdapter(): Share {
  // expo-sharing takes no text, and React Native's Share drops the file on Android.
  const canCombineTextAndFile = Platform.OS === 'ios';

  return {
    canCombineTextAndFile,
    readsFileAfterClosing: Platform.OS === 'android',
    async shareText(text, subject) {
      await SystemShare.share({ message: text, title: subject }, { subject });
    },
    async shareFile({ path, mimeType, uti, text }) {
      const url = getNativeUri(path);
      if (text !== undefined && canCombineTextAndFile) await SystemShare.share({ message: text, url });
      else await shareAsync(url, { mimeType, UTI: uti });
    },
  };
}
