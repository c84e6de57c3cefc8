import Pdf from 'react-native-pdf';

import { createStyles } from '@/theme/use-theme';

import type { PdfViewProps } from './media-types';

export function NativePdfView({ uri, onError }: PdfViewProps) {
  return <Pdf source={{ uri }} trustAllCerts={false} style={useStyles().pdf} onError={onError} />;
}

const useStyles = createStyles((colors) => ({ pdf: { flex: 1, backgroundColor: colors.page } }));
