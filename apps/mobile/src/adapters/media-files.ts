import { Directory, File, Paths, UploadType } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

import { sanitizeFileName } from '@/lib/file-names';
import { generateId } from '@/lib/ids';

import type { FileDescription, FileStore, FileTransfer, LocalFile } from './media-types';

const ROOT_DIRECTORY_NAME = 'files';
/** Android's code, then that of iOS. */
const PICKER_CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** A file has a directory of its own, so that it is uploaded and shared under its real name. */
function getDirectory({ id, isKept }: Pick<LocalFile, 'id' | 'isKept'>): Directory {
  return new Directory(isKept ? Paths.document : Paths.cache, ROOT_DIRECTORY_NAME, id);
}

function getFile(file: Omit<LocalFile, 'sizeBytes'>): File {
  return new File(getDirectory(file), file.name);
}

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

async function createCachedFile(
  { name, mime }: FileDescription,
  writeContent: (destination: File) => unknown,
): Promise<LocalFile> {
  const file = { id: generateId(), name: sanitizeFileName(name), mime, isKept: false };
  getDirectory(file).create({ intermediates: true });
  await writeContent(getFile(file));
  return { ...file, sizeBytes: getFile(file).size };
}

export const nativeFileStore: FileStore = {
  importFile: (uri, description) =>
    createCachedFile(description, (destination) => new File(uri).move(destination)),

  writeFile: (bytes, description) =>
    createCachedFile(description, (destination) => {
      destination.create();
      destination.write(bytes);
    }),

  getUri: (file) => getFile(file).uri,

  hasFile: async (file) => getFile(file).exists,

  async keepFile(file) {
    if (file.isKept) return file;
    const keptFile = { ...file, isKept: true };
    getDirectory(keptFile).create({ intermediates: true, idempotent: true });
    await getFile(file).copy(getFile(keptFile), { overwrite: true });
    return keptFile;
  },

  deleteFile: async (file) => deleteDirectory(getDirectory(file)),

  clearCache: async () => deleteDirectory(new Directory(Paths.cache, ROOT_DIRECTORY_NAME)),
};

function isPickerCancellation(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    PICKER_CANCELLATION_CODES.includes(String(error.code))
  );
}

export const nativeFileTransfer: FileTransfer = {
  postFile: (file, { url, headers, fields, onProgress }) =>
    getFile(file).upload(url, {
      uploadType: UploadType.MULTIPART,
      // A background session would wait for a connection instead of failing.
      sessionType: 'foreground',
      fieldName: 'file',
      mimeType: file.mime,
      parameters: fields,
      headers,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),

  shareFile: (file) => Sharing.shareAsync(getFile(file).uri, { mimeType: file.mime }),

  async saveFile(file) {
    try {
      const directory = await Directory.pickDirectoryAsync();
      directory.createFile(file.name, file.mime).write(await getFile(file).bytes());
      return true;
    } catch (error) {
      if (isPickerCancellation(error)) return false;
      throw error;
    }
  },
};
