import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { LocalFile } from '@/adapters/media-types';
import { ActionSheet, type SheetAction } from '@/components/action-sheet';
import { Button } from '@/components/button';
import { FieldError, FieldFrame } from '@/components/form/field-frame';
import type { FieldProps } from '@/components/form/text-field';
import { Notice } from '@/components/notice';
import { Column } from '@/components/stack';
import { useAction, useConfirm } from '@/lib/use-action';
import { useAdapters } from '@/services/provider';

import { AttachmentList } from './attachment-list';
import {
  type FormAttachment,
  MAX_ATTACHMENT_COUNT,
  MAX_FILE_MEGABYTES,
  PDF_MIME,
  prepareFiles,
} from './attachments';

const LIMITS = { maxCount: MAX_ATTACHMENT_COUNT, megabytes: MAX_FILE_MEGABYTES };

/** Says why the camera is needed before the system asks. Resolves to null if it is denied. */
function useTakePhoto() {
  const { t } = useTranslation();
  const { media } = useAdapters();
  const confirm = useConfirm();
  return async (): Promise<LocalFile[] | null> => {
    const permission = await media.getCameraPermission();
    if (permission === 'denied') return null;
    if (permission === 'askable') {
      const isAccepted = await confirm({
        title: t('files.cameraReason.title'),
        message: t('files.cameraReason.message'),
        confirmLabel: t('common.continue'),
      });
      if (!isAccepted) return [];
      if (!(await media.requestCameraPermission())) return null;
    }
    return media.takePhoto();
  };
}

/** Holds `FormAttachment[]`; its schema is `attachmentsSchema`. It uploads nothing itself. */
export function AttachmentsField<Values extends FieldValues>(
  props: Pick<FieldProps<Values>, 'control' | 'name'> & { label?: string },
) {
  const { t } = useTranslation();
  const { media } = useAdapters();
  const { field } = useController({ control: props.control, name: props.name });
  const { isBusy, runAction } = useAction();
  const takePhoto = useTakePhoto();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [errors, setErrors] = useState<string[]>([]);
  const attachments: FormAttachment[] = field.value;
  const freeCount = MAX_ATTACHMENT_COUNT - attachments.length;

  function openSheet() {
    setErrors(freeCount > 0 ? [] : [t('files.limitReached', LIMITS)]);
    setIsCameraDenied(false);
    setIsSheetOpen(freeCount > 0);
  }

  function addFiles(pickFiles: () => Promise<LocalFile[]>) {
    return runAction(async () => {
      const { files, rejections } = await prepareFiles(media, await pickFiles(), freeCount);
      setErrors(
        rejections.map(({ name, cause }) => t(`files.errors.${cause}`, { name, ...LIMITS })),
      );
      if (files.length > 0) field.onChange([...attachments, ...files]);
    });
  }

  async function pickFromCamera() {
    const photos = await takePhoto();
    if (photos) return photos;
    setIsCameraDenied(true);
    setIsSheetOpen(true);
    return [];
  }

  const actions: (SheetAction | false)[] = [
    !isCameraDenied && {
      label: t('files.takePhoto'),
      icon: 'camera-outline',
      onPress: () => addFiles(pickFromCamera),
    },
    {
      label: t('files.pickPhotos'),
      icon: 'images-outline',
      onPress: () => addFiles(() => media.pickPhotos(freeCount)),
    },
    {
      label: t('files.pickDocuments'),
      icon: 'document-outline',
      onPress: () =>
        addFiles(() => media.pickDocuments({ mimeTypes: [PDF_MIME, 'image/*'], isMultiple: true })),
    },
    isCameraDenied && {
      label: t('files.openSettings'),
      icon: 'settings-outline',
      onPress: () => Linking.openSettings(),
    },
  ];

  const removeAttachment = (attachment: FormAttachment) => {
    setErrors([]);
    field.onChange(attachments.filter((other) => other !== attachment));
  };

  return (
    <FieldFrame label={props.label ?? t('files.attachments')} hint={t('files.hint', LIMITS)}>
      <Column gap="sm">
        {/* Above the thumbnails, which would push it off a small screen. */}
        <FieldError message={errors.join('\n')} />
        <AttachmentList
          attachments={attachments}
          onRemove={isBusy ? undefined : removeAttachment}
        />
        <Button
          label={t('files.add')}
          icon="attach"
          variant="tonal"
          isBusy={isBusy}
          onPress={openSheet}
        />
      </Column>
      <ActionSheet
        title={t('files.add')}
        actions={actions}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        {isCameraDenied && (
          <Notice tone="warning" icon="camera-outline" message={t('files.cameraDenied')} />
        )}
      </ActionSheet>
    </FieldFrame>
  );
}
