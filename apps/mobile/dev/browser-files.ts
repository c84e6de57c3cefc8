/** Files as blobs in memory. Kept files are also in Cache Storage, so they survive a reload. */
import type { FileDescription, FileStore, FileTransfer, LocalFile } from '@/adapters/media-types';
import { generateId } from '@/lib/ids';

import { downloadInBrowser } from './browser-sharing';

const CACHE_NAME = 'skarbik.kept-files';

export function createBrowserFiles(): FileStore & FileTransfer {
  const cachedUrls = new Map<string, string>();
  const keptUrls = new Map<string, string>();
  const getUrls = (file: LocalFile) => (file.isKept ? keptUrls : cachedUrls);
  const getUri = (file: LocalFile) => getUrls(file).get(file.id) ?? 'blob:missing';
  const readBlob = async (uri: string) => (await fetch(uri)).blob();

  const storage = caches.open(CACHE_NAME).then(async (cache) => {
    for (const request of await cache.keys()) {
      const blob = await (await cache.match(request))?.blob();
      if (blob) keptUrls.set(new URL(request.url).pathname.slice(1), URL.createObjectURL(blob));
    }
    return cache;
  });

  function addBlob(content: BlobPart, description: FileDescription): LocalFile {
    const blob = new Blob([content], { type: description.mime });
    const id = generateId();
    cachedUrls.set(id, URL.createObjectURL(blob));
    return { ...description, id, sizeBytes: blob.size, isKept: false };
  }

  return {
    getUri,
    importFile: async (uri, description) => addBlob(await readBlob(uri), description),
    writeFile: async (bytes, description) => addBlob(bytes, description),

    async hasFile(file) {
      await storage;
      return getUrls(file).has(file.id);
    },

    async keepFile(file) {
      const blob = await readBlob(getUri(file));
      await (await storage).put(`/${file.id}`, new Response(blob));
      keptUrls.set(file.id, URL.createObjectURL(blob));
      return { ...file, isKept: true };
    },

    async deleteFile(file) {
      if (file.isKept) await (await storage).delete(`/${file.id}`);
      URL.revokeObjectURL(getUri(file));
      getUrls(file).delete(file.id);
    },

    async clearCache() {
      cachedUrls.forEach((url) => URL.revokeObjectURL(url));
      cachedUrls.clear();
    },

    async postFile(file, { url, headers, fields, onProgress }) {
      const body = new FormData();
      for (const [name, value] of Object.entries(fields)) body.append(name, value);
      body.append('file', await readBlob(getUri(file)), file.name);
      return new Promise((resolve, reject) => {
        const request = new XMLHttpRequest();
        request.open('POST', url);
        for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
        request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
        request.onload = () => resolve({ status: request.status, body: request.responseText });
        request.onerror = () => reject(new Error(`POST ${url} got no response`));
        request.send(body);
      });
    },

    shareFile: async (file) => downloadInBrowser(getUri(file), file.name),

    async saveFile(file) {
      downloadInBrowser(getUri(file), file.name);
      return true;
    },
  };
}
