import { getStringAsync, setStringAsync } from 'expo-clipboard';

export interface ClipboardService {
  /** Resolves to `''` when the clipboard is empty, the read fails or iOS denies the paste. */
  readText(): Promise<string>;
  /** Rejects when `text` was not written. */
  writeText(text: string): Promise<void>;
}

export const deviceClipboard: ClipboardService = {
  readText: () => getStringAsync().catch(() => ''),
  async writeText(text) {
    const isWritten = await setStringAsync(text);
    if (!isWritten) throw new Error(`setStringAsync returned false for ${text.length} characters.`);
  },
};
