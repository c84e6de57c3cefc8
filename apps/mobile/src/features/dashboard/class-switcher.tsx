import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/icon';
import { HEADER_MAX_FONT_SCALE } from '@/components/screen';
import { Column, Inline } from '@/components/stack';
import { Caption, Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { ClassAvatar } from '@/features/classes/class-avatar';
import { useCurrentClass } from '@/features/classes/current-class';
import { joinDetails } from '@/lib/text';
import { spacing } from '@/theme/tokens';

export function ClassSwitcher() {
  const { t } = useTranslation();
  const { label, school, schoolYear } = useCurrentClass();
  return (
    <Touchable
      accessibilityHint={t('dashboard.switchClass')}
      onPress={() => router.push('/classes')}
      style={styles.switcher}
    >
      <ClassAvatar label={label} />
      <Column grow gap="none">
        <Inline gap="xs">
          <Text
            variant="heading"
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
            numberOfLines={1}
            style={styles.name}
          >
            {t('classes.name', { label })}
          </Text>
          <Icon name="chevron-down" size={16} />
        </Inline>
        <Caption maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE} numberOfLines={1}>
          {joinDetails(school, schoolYear)}
        </Caption>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  switcher: { flex: 1, minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flexShrink: 1 },
});
