import * as DocumentPicker from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { replaceExtension } from '@/lib/file-names';

import type { FileStore, MediaPickers } from './media-types';

/** Keeps the small print of a long receipt readable. */
const MAX_SIDE_PIXELS = 2400;
const JPEG_QUALITY = 0.8;

async function renderJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const scale = Math.min(1, MAX_SIDE_PIXELS / Math.max(original.width, original.height));
  const image = await context.resize({ width: Math.round(original.width * scale) }).renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Decoded photos are large, and the garbage collector does not see their size.
  for (const sharedObject of [context, original, image]) sharedObject.release();
  return result.uri;
}

export function createMediaPickers(store: FileStore): MediaPickers {
  function importPhotos({ assets }: ImagePicker.ImagePickerResult) {
    return Promise.all(
      (assets ?? []).map(({ uri, fileName, mimeType }) =>
        store.importFile(uri, { name: fileName ?? 'IMG.jpg', mime: mimeType ?? 'image/jpeg' }),
      ),
    );
  }

  return {
    async getCameraPermission() {
      const { granted, canAskAgain } = await ImagePicker.getCameraPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'askable' : 'denied';
    },

    requestCameraPermission: async () =>
      (await ImagePicker.requestCameraPermissionsAsync()).granted,

    takePhoto: async () => importPhotos(await ImagePicker.launchCameraAsync()),

    // The system's photo picker needs no permission.
    pickPhotos: async (selectionLimit) =>
      importPhotos(
        await ImagePicker.launchImageLibraryAsync({
          allowsMultipleSelection: true,
          selectionLimit,
        }),
      ),

    async pickDocuments({ mimeTypes, isMultiple = false }) {
      const result = await DocumentPicker.getDocumentAsync({
        type: mimeTypes,
        multiple: isMultiple,
      });
      return Promise.all(
        (result.assets ?? []).map(({ uri, name, mimeType }) =>
          store.importFile(uri, { name, mime: mimeType ?? 'application/octet-stream' }),
        ),
      );
    },

    async convertToJpeg(file) {
      const uri = await renderJpeg(store.getUri(file));
      return store.importFile(uri, {
        name: replaceExtension(file.name, 'jpg'),
        mime: 'image/jpeg',
      });
    },
  };
}
