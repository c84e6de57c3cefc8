import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

export interface SharingAdapter {
  shareText(text: string): Promise<void>;
  sharePng(image: { fileName: string; base64: string }): Promise<void>;
}

export const nativeSharing: SharingAdapter = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async sharePng({ fileName, base64 }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(base64, { encoding: 'base64' });
    await Sharing.shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
};
