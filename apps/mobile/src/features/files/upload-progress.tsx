import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { ProgressBar } from '@/components/progress-bar';

import { type FormAttachment, getFileKey } from './attachments';
import { useUploadProgress } from './upload';

/** Renders nothing unless `file` is being uploaded. */
export function UploadProgress(props: { file: FormAttachment; style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const fraction = useUploadProgress(getFileKey(props.file));
  if (fraction === undefined) return null;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('files.uploading', { name: props.file.name })}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * fraction)}
      style={props.style}
    >
      <ProgressBar value={fraction} total={1} />
    </View>
  );
}
