import type { ComponentType } from 'react';

/** A file on this phone, as plain JSON. It holds no path, because iOS moves the app's container. */
export interface LocalFile {
  /** Becomes the `fileKey` on upload, so that a retry stores nothing new. */
  id: string;
  name: string;
  mime: string;
  sizeBytes: number;
  /** False for a file in the cache, which the system or `clearCache` may delete. */
  isKept: boolean;
}

export type FileDescription = Pick<LocalFile, 'name' | 'mime'>;

export interface FileStore {
  /** Move the temporary file at `uri` into the cache. */
  importFile(uri: string, description: FileDescription): Promise<LocalFile>;
  writeFile(bytes: Uint8Array<ArrayBuffer>, description: FileDescription): Promise<LocalFile>;
  /** Valid until the app closes, so never store it. */
  getUri(file: LocalFile): string;
  hasFile(file: LocalFile): Promise<boolean>;
  /** Return a copy with the same id that lasts until `deleteFile`. */
  keepFile(file: LocalFile): Promise<LocalFile>;
  /** Does nothing if the file is already gone. */
  deleteFile(file: LocalFile): Promise<void>;
  /** Delete every picked or downloaded file that is not kept. */
  clearCache(): Promise<void>;
}

export interface MultipartRequest {
  url: string;
  headers: Record<string, string>;
  /** Sent beside the part named `file`. */
  fields: Record<string, string>;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface FileTransfer {
  /** Rejects only when no response came. */
  postFile(file: LocalFile, request: MultipartRequest): Promise<{ status: number; body: string }>;
  shareFile(file: LocalFile): Promise<void>;
  /** Save a copy where the user chooses. Resolves to false when they cancel. */
  saveFile(file: LocalFile): Promise<boolean>;
}

/** Each picker resolves to no files when the user cancels. */
export interface MediaPickers {
  /** `askable` means that the system would still show its prompt. */
  getCameraPermission(): Promise<'granted' | 'askable' | 'denied'>;
  requestCameraPermission(): Promise<boolean>;
  takePhoto(): Promise<LocalFile[]>;
  pickPhotos(maxCount: number): Promise<LocalFile[]>;
  pickDocuments(options: { mimeTypes: string[]; isMultiple?: boolean }): Promise<LocalFile[]>;
  /** Return an upright, downscaled JPEG copy of an image. */
  convertToJpeg(file: LocalFile): Promise<LocalFile>;
}

export interface PdfViewProps {
  uri: string;
  onError: () => void;
}

export interface MediaAdapter extends FileStore, FileTransfer, MediaPickers {
  PdfView: ComponentType<PdfViewProps>;
}
