import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';

import { Column } from '@/components/stack';
import { Caption } from '@/components/text';
import { radius, spacing } from '@/theme/tokens';
import { useIsLargeText } from '@/theme/use-large-text';

import { buildQrPayload, type Transfer } from './transfer';
import { useBrightScreen } from './use-bright-screen';

/** Four modules of the smallest code that a transfer needs. */
const QUIET_ZONE_RATIO = 4 / 29;

interface TransferQrProps {
  transfer: Transfer;
  size: number;
  isCompact: boolean;
  onSvgChange: (svg: Svg | null) => void;
}

/** Dark on white in both schemes, because bank apps do not read an inverted code. */
export function TransferQr({ transfer, size, isCompact, onSvgChange }: TransferQrProps) {
  const { t } = useTranslation();
  const hasHint = !useIsLargeText() && !isCompact;
  useBrightScreen();
  return (
    <Column align="center" gap="xs" style={hasHint ? styles.padded : styles.compact}>
      <View accessible role="img" aria-label={t('basket.qrLabel')} style={styles.code}>
        <QRCode
          value={buildQrPayload(transfer)}
          ecl="L"
          size={size}
          quietZone={size * QUIET_ZONE_RATIO}
          color="#000000"
          backgroundColor="#FFFFFF"
          getRef={onSvgChange}
        />
      </View>
      {hasHint && <Caption align="center">{t('basket.qrHint')}</Caption>}
    </Column>
  );
}

const styles = StyleSheet.create({
  padded: { padding: spacing.md },
  compact: { padding: spacing.xs },
  code: { borderRadius: radius.control, overflow: 'hidden' },
});
