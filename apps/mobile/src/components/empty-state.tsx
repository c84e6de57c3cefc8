import { StyleSheet, View } from 'react-native';

import { spacing, type Tone, tones } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { Button, type ButtonProps } from './button';
import { Icon, type IconName } from './icon';
import { Column } from './stack';
import { Text } from './text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone = 'success', action }: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <Column align="center" gap="lg" style={styles.container}>
      <View style={[styles.illustration, { backgroundColor: colors[tones[tone].background] }]}>
        <Icon name={icon} color={tones[tone].foreground} size={34} />
      </View>
      <Column gap="xs">
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </Column>
      {action && (
        <View style={styles.action}>
          <Button variant="tonal" {...action} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xxxl },
  illustration: {
    width: 76,
    height: 76,
    borderRadius: 26,
    alignItems: 'center',
    justifyContent: 'center',
  },
  action: { minWidth: 200 },
});
