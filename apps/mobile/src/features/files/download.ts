import { queryOptions } from '@tanstack/react-query';

import type { LocalFile } from '@/adapters/media-types';
import { unwrapResponse } from '@/api/client';
import type { paths } from '@/api/schema';
import { parseFileName } from '@/lib/file-names';

import type { FileScope } from './upload';

/** These queries point into the file cache, so they must not outlive the app's process. */
export const DOWNLOADS_KEY = ['download'] as const;

export type DownloadPath = {
  [Path in keyof paths]: paths[Path]['get'] extends { responses: object } ? Path : never;
}[keyof paths];

export type DownloadParameters<Path extends DownloadPath> = Omit<
  paths[Path]['get']['parameters'],
  'header' | 'cookie'
>;

/** Download into the file cache, under the name and type that the server gives. */
export async function downloadFile<Path extends DownloadPath>(
  { api, adapters }: FileScope,
  path: Path,
  params: DownloadParameters<Path>,
): Promise<LocalFile> {
  // The signature has checked `params` against the schema.
  const request: Promise<{ data?: ArrayBuffer; response: Response }> = api.GET(
    path as never,
    { params, parseAs: 'arrayBuffer' } as never,
  );
  const content = await unwrapResponse(request);
  const { headers } = (await request).response;
  return adapters.media.writeFile(new Uint8Array(content), {
    name: parseFileName(headers.get('Content-Disposition') ?? ''),
    mime: headers.get('Content-Type')?.split(';')[0] ?? 'application/octet-stream',
  });
}

export function getFileQuery(scope: FileScope, fileKey: string) {
  return queryOptions({
    queryKey: [...DOWNLOADS_KEY, fileKey],
    queryFn: () => downloadFile(scope, '/files/{fileKey}', { path: { fileKey } }),
    // A stored file never changes.
    staleTime: Infinity,
  });
}
