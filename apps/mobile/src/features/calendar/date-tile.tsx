import { View } from 'react-native';

import { Text } from '@/components/text';
import { useFormat } from '@/i18n/use-format';
import { DATE_LOCALES, formatInWarsaw } from '@/lib/dates';
import { size } from '@/theme/tokens';
import { createStyles } from '@/theme/use-theme';

export function DateTile({ instant }: { instant: string }) {
  const styles = useStyles();
  const locale = DATE_LOCALES[useFormat().language];
  return (
    <View style={styles.tile}>
      <Text variant="button" maxFontSizeMultiplier={1.2} style={styles.day}>
        {formatInWarsaw(instant, 'd')}
      </Text>
      <Text variant="tab" color="secondaryText" maxFontSizeMultiplier={1.2} style={styles.month}>
        {formatInWarsaw(instant, 'MMM', { locale })}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    minWidth: size.tile,
    minHeight: size.tile,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
  day: { lineHeight: 18 },
  month: { textTransform: 'uppercase' },
}));
