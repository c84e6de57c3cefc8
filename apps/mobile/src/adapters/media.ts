import { nativeFileStore, nativeFileTransfer } from './media-files';
import { createMediaPickers } from './media-pickers';
import type { MediaAdapter } from './media-types';
import { NativePdfView } from './pdf-view';

export type { LocalFile, MediaAdapter } from './media-types';

export const nativeMedia: MediaAdapter = {
  ...nativeFileStore,
  ...nativeFileTransfer,
  ...createMediaPickers(nativeFileStore),
  PdfView: NativePdfView,
};
