import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

import { nativeFileStore, nativeFileTransfer } from '@/adapters/media-files';
import { createMediaPickers } from '@/adapters/media-pickers';
import type { MediaAdapter, PdfViewProps } from '@/adapters/media-types';
import { EmptyState } from '@/components/empty-state';

import { createBrowserFiles } from './browser-files';

function BrowserPdfView({ uri }: PdfViewProps) {
  return <iframe title="PDF" src={uri} style={{ flex: 1, border: 0 }} />;
}

function ExpoGoPdfView({ uri }: PdfViewProps) {
  return (
    <EmptyState
      icon="document-text-outline"
      title="Expo Go has no PDF renderer"
      message="A development build shows the document here."
      action={{ label: 'Open in another app', onPress: () => Sharing.shareAsync(uri) }}
    />
  );
}

const isBrowser = Platform.OS === 'web';
const files = isBrowser ? createBrowserFiles() : { ...nativeFileStore, ...nativeFileTransfer };

export const devMedia: MediaAdapter = {
  ...files,
  ...createMediaPickers(files),
  PdfView: isBrowser ? BrowserPdfView : ExpoGoPdfView,
};
