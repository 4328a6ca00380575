import type { Clipboard } from '@/platform/clipboard/types';

export interface FakeClipboard extends Clipboard {
  text: string | null;
}

export function createFakeClipboard(): FakeClipboard {
  const clipboard: FakeClipboard = {
    text: null,
    async copyText(text) {
      clipboard.text = text;
    },
  };
  return clipboard;
}
