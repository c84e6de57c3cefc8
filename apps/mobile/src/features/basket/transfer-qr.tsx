import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';

import { Column } from '@/components/stack';
import { Caption } from '@/components/text';
import { radius, spacing } from '@/theme/tokens';

import { buildQrPayload, type Transfer } from './transfer';
import { useBrightScreen } from './use-bright-screen';

const QR_SIZE = 232;
/** Four modules of the smallest code that a transfer needs. */
const QUIET_ZONE = 32;

interface TransferQrProps {
  transfer: Transfer;
  onSvgChange: (svg: Svg | null) => void;
}

/** Dark on white in both schemes, because bank apps do not read an inverted code. */
export function TransferQr({ transfer, onSvgChange }: TransferQrProps) {
  const { t } = useTranslation();
  useBrightScreen();
  return (
    <Column align="center" gap="xs" style={styles.container}>
      <View accessible role="img" aria-label={t('basket.qrLabel')} style={styles.code}>
        <QRCode
          value={buildQrPayload(transfer)}
          ecl="L"
          size={QR_SIZE}
          quietZone={QUIET_ZONE}
          color="#000000"
          backgroundColor="#FFFFFF"
          getRef={onSvgChange}
        />
      </View>
      <Caption align="center">{t('basket.qrHint')}</Caption>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.md },
  code: { borderRadius: radius.control, overflow: 'hidden' },
});
