import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalFile } from '@/adapters/media-types';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { QueryGate } from '@/components/query-states';
import { Footer, Screen } from '@/components/screen';
import { Column, EqualColumns } from '@/components/stack';
import { useToast } from '@/components/toast';
import { useAction } from '@/lib/use-action';
import { useAdapters, useServices } from '@/services/provider';

import { PDF_MIME } from './attachments';
import { getFileQuery } from './download';
import { ZoomableImage } from './zoomable-image';

function FileContent({ file }: { file: LocalFile }) {
  const { t } = useTranslation();
  const { media } = useAdapters();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return (
      <EmptyState
        icon="document-outline"
        tone="neutral"
        title={t('files.previewFailed.title')}
        message={t('files.previewFailed.message')}
      />
    );
  }
  const source = { uri: media.getUri(file), onError: () => setHasFailed(true) };
  if (file.mime === PDF_MIME) return <media.PdfView {...source} />;
  return <ZoomableImage {...source} label={file.name} />;
}

function FileActions({ file }: { file: LocalFile }) {
  const { t } = useTranslation();
  const { media } = useAdapters();
  const showToast = useToast();
  const { runAction } = useAction();

  async function saveFile() {
    if (await media.saveFile(file)) showToast(t('files.downloaded'));
  }

  return (
    <EqualColumns>
      <Button
        label={t('files.download')}
        icon="download-outline"
        variant="tonal"
        onPress={() => runAction(saveFile)}
      />
      <Button
        label={t('common.share')}
        icon="share-outline"
        onPress={() => runAction(() => media.shareFile(file))}
      />
    </EqualColumns>
  );
}

export function ViewerScreen() {
  const { t } = useTranslation();
  const { fileKey } = useLocalSearchParams<{ fileKey: string }>();
  const query = useQuery(getFileQuery(useServices(), fileKey));
  return (
    <Screen title={query.data?.name ?? t('files.preview')}>
      <QueryGate query={query}>
        {(file) => (
          <>
            <Column grow justify="center">
              <FileContent file={file} />
            </Column>
            <Footer>
              <FileActions file={file} />
            </Footer>
          </>
        )}
      </QueryGate>
    </Screen>
  );
}
