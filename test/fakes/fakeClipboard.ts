import type { Clipboard } from '../../src/services/clipboard';

export interface FakeClipboard extends Clipboard {
  text: string;
}

export function createFakeClipboard(): FakeClipboard {
  const clipboard: FakeClipboard = {
    text: '',
    copyText: text => {
      clipboard.text = text;
    },
  };
  return clipboard;
}
