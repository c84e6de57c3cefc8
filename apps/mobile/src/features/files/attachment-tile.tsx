import { Image, type ImageSource } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useServices } from '@/services/provider';
import { radius, size, spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

import { type FormAttachment, getFileKey, isLocalFile, PDF_MIME } from './attachments';
import { useUploadProgress } from './upload';
import { UploadProgress } from './upload-progress';
import { openAttachment, useOpenLocalFile } from './use-open-document';

const TILE_SIZE = 88;

function useThumbnailSource(attachment: FormAttachment): ImageSource | null {
  const { adapters, session } = useServices();
  const token = useStore(session, (state) => state.session?.token);
  if (attachment.mime === PDF_MIME) return null;
  if (isLocalFile(attachment)) return { uri: adapters.media.getUri(attachment) };
  return {
    uri: `${adapters.apiUrl}/files/${attachment.fileKey}?variant=thumbnail`,
    headers: { Authorization: `Bearer ${token}` },
  };
}

export function AttachmentTile(props: { attachment: FormAttachment; onRemove?: () => void }) {
  const { attachment, onRemove } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const openLocalFile = useOpenLocalFile();
  const source = useThumbnailSource(attachment);
  const isUploading = useUploadProgress(getFileKey(attachment)) !== undefined;
  const { name } = attachment;

  return (
    <View>
      <Touchable
        aria-label={t('files.open', { name })}
        style={styles.tile}
        onPress={() =>
          isLocalFile(attachment) ? openLocalFile(attachment) : openAttachment(attachment.fileKey)
        }
      >
        <Icon name={source ? 'image-outline' : 'document-text-outline'} color="info" size={24} />
        <Text variant="tab" align="center" numberOfLines={2} maxFontSizeMultiplier={1.2}>
          {name}
        </Text>
        {/* The disk cache would keep a protected image after sign-out. */}
        {source && (
          <Image
            accessibilityLabel=""
            source={source}
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
          />
        )}
      </Touchable>
      <UploadProgress file={attachment} style={styles.progress} />
      {onRemove && !isUploading && (
        <Touchable
          aria-label={t('files.remove', { name })}
          style={styles.remove}
          onPress={onRemove}
        >
          <View style={styles.removeIcon}>
            <Icon name="close" color="page" size={16} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.infoTint,
    overflow: 'hidden',
  },
  progress: { position: 'absolute', left: spacing.sm, right: spacing.sm, bottom: spacing.sm },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeIcon: { padding: 3, borderRadius: radius.pill, backgroundColor: colors.text },
}));
