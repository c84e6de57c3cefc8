import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { size, spacing } from '@/theme/tokens';

import { TextButton } from './button';
import { Column, Inline } from './stack';
import { Text } from './text';

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => unknown };
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <Column gap="none">
      <Inline wrap gap="none" style={styles.header}>
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
        {action && <TextButton {...action} />}
      </Inline>
      <Column>{children}</Column>
    </Column>
  );
}

/** The small heading above a group of rows, such as a month. */
export function GroupLabel({ children }: { children: string }) {
  return (
    <Text variant="label" color="secondaryText" role="heading" style={styles.groupLabel}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: size.touchTarget, alignContent: 'center', columnGap: spacing.md },
  title: { flexGrow: 1, flexShrink: 1 },
  groupLabel: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    textTransform: 'uppercase',
    letterSpacing: 0.4,
  },
});
