import { router } from 'expo-router';

import type { LocalFile } from '@/adapters/media-types';
import { useAction } from '@/lib/use-action';
import { useServices } from '@/services/provider';

import { PDF_MIME } from './attachments';
import { downloadFile, type DownloadParameters, type DownloadPath, getFileQuery } from './download';

export function openAttachment(fileKey: string): void {
  router.push({ pathname: '/file/[fileKey]', params: { fileKey } });
}

export function useOpenLocalFile() {
  const services = useServices();
  return (file: LocalFile): void => {
    // The viewer finds the file already downloaded.
    services.queryClient.setQueryData(getFileQuery(services, file.id).queryKey, file);
    openAttachment(file.id);
  };
}

/** Downloads a document, then shows a PDF or shares any other type. A failure is a toast. */
export function useOpenDocument() {
  const services = useServices();
  const openLocalFile = useOpenLocalFile();
  const { isBusy, runAction } = useAction();

  function openDocument<Path extends DownloadPath>(path: Path, params: DownloadParameters<Path>) {
    return runAction(async () => {
      const file = await downloadFile(services, path, params);
      if (file.mime === PDF_MIME) openLocalFile(file);
      else await services.adapters.media.shareFile(file);
    });
  }

  return { openDocument, isBusy };
}
