import * as Clipboard from 'expo-clipboard';

/** Creates the adapter for the system clipboard. */
export function createClipboardAdapter() {
  return { copyText: (text) => Clipboard.setStringAsync(text) };
}
