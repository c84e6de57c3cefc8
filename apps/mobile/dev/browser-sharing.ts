import * as Clipboard from 'expo-clipboard';

import type { SharingAdapter } from '@/adapters/sharing';

export function downloadInBrowser(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

/** A desktop browser has no share sheet: text is copied, and an image is downloaded. */
export const browserSharing: SharingAdapter = {
  async shareText(text) {
    await Clipboard.setStringAsync(text);
  },

  async sharePng({ fileName, base64 }) {
    downloadInBrowser(`data:image/png;base64,${base64}`, fileName);
  },
};
