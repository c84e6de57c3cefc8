import { create } from 'zustand';

import type { LocalFile, MediaAdapter } from '@/adapters/media-types';
import { type ApiClient, unwrapResponse } from '@/api/client';
import { MissingFileError } from '@/api/errors';
import type { Schemas } from '@/api/types';

/** `Services` is one. */
export interface FileScope {
  api: ApiClient;
  adapters: { media: MediaAdapter };
}

const useFractionByFileId = create<Record<string, number | undefined>>(() => ({}));

/** The fraction of a file that has been sent, or undefined while it is not being uploaded. */
export function useUploadProgress(fileId: string): number | undefined {
  return useFractionByFileId((state) => state[fileId]);
}

/**
 * Return the options that make `api.POST` send `file` and `fields` as multipart. The phone streams
 * the body from disk, while the client still adds the token and reads the response.
 */
export function getMultipartOptions<Fields extends Record<string, string>>(
  media: MediaAdapter,
  file: LocalFile,
  fields: Fields,
) {
  const setProgress = (fraction?: number) => useFractionByFileId.setState({ [file.id]: fraction });
  return {
    body: { ...fields, file: file.name },
    bodySerializer: () => undefined,
    async fetch(request: Request): Promise<Response> {
      const headers = Object.fromEntries(request.headers);
      setProgress(0);
      const { status, body } = await media
        .postFile(file, { url: request.url, headers, fields, onProgress: setProgress })
        .finally(() => setProgress(undefined));
      return new Response(body, { status });
    },
  };
}

/** Store `file` under the key `file.id`. Safe to repeat. */
export async function uploadFile(
  { api, adapters }: FileScope,
  classId: string,
  file: LocalFile,
): Promise<Schemas['Attachment']> {
  // Checked first, because the client reports every failure of `postFile` as a NetworkError.
  if (!(await adapters.media.hasFile(file))) throw new MissingFileError(file.name);
  const options = getMultipartOptions(adapters.media, file, { id: file.id, classId });
  return unwrapResponse(api.POST('/files', options));
}
