import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalFile } from '@/adapters/media-types';
import { unwrapResponse } from '@/api/client';
import { getErrorMessage } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { useClassScope } from '@/features/classes/current-class';
import { getMultipartOptions } from '@/features/files/upload';
import { useAction } from '@/lib/use-action';
import { useAdapters } from '@/services/provider';

const MAX_SIZE_MEGABYTES = 5;
// Android gives a bank's CSV any of several types, so a filter would hide valid files.
const MIME_TYPES = ['*/*'];

/** The preview has private transfers, so it stays out of the query cache, which is persisted. */
export function useStatementPreview() {
  const { t } = useTranslation();
  const { api, classId } = useClassScope();
  const { media } = useAdapters();
  const { isBusy, runAction } = useAction();
  const [preview, setPreview] = useState<Schemas['StatementPreview']>();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function loadPreview(file: LocalFile) {
    if (file.sizeBytes > MAX_SIZE_MEGABYTES * 2 ** 20) {
      setErrorMessage(t('statements.fileTooLarge', { megabytes: MAX_SIZE_MEGABYTES }));
      return;
    }
    setErrorMessage(undefined);
    const request = api.POST('/classes/{classId}/statements/preview', {
      params: { path: { classId } },
      ...getMultipartOptions(media, file, {}),
    });
    try {
      setPreview(await unwrapResponse(request));
    } catch (error) {
      setErrorMessage(getErrorMessage(error, t));
    }
  }

  async function pickStatement() {
    const [file] = await media.pickDocuments({ mimeTypes: MIME_TYPES });
    if (file) await loadPreview(file).finally(() => media.deleteFile(file));
  }

  return {
    preview,
    errorMessage,
    isLoading: isBusy,
    pickStatement: () => runAction(pickStatement),
    clearPreview: () => setPreview(undefined),
  };
}
