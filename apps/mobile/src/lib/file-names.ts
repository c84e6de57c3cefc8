/** A name may take 255 bytes on disk, and a UTF-16 code unit takes up to three. */
const MAX_NAME_LENGTH = 80;

/** Make `name` safe as one segment of a path or URI. A long name keeps its end. */
export function sanitizeFileName(name: string): string {
  const safeName = name.replace(/[/\\:*?"<>|#%\r\n]/g, '_').slice(-MAX_NAME_LENGTH);
  return safeName.replace(/^\.+/, '') || '_';
}

export function replaceExtension(name: string, extension: string): string {
  return `${name.replace(/\.[^.]*$/, '')}.${extension}`;
}

/** Return the file name in a Content-Disposition header. */
export function parseFileName(contentDisposition: string): string {
  const encodedName = /filename\*=utf-8''([^;]+)/i.exec(contentDisposition)?.[1];
  if (encodedName) return decodeURIComponent(encodedName);
  return /filename="(.*)"/.exec(contentDisposition)?.[1] ?? '';
}
