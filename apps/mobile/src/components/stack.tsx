import { Children } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/tokens';
import { useIsLargeText } from '@/theme/use-large-text';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  /** Takes the free space of its parent. */
  grow?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

export function Column({ gap = 'md', grow, align, justify, wrap, style, ...props }: StackProps) {
  const layout = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, grow && styles.grow, wrap && styles.wrap, style]} {...props} />;
}

export function Inline({ align = 'center', style, ...props }: StackProps) {
  return <Column align={align} style={[styles.inline, style]} {...props} />;
}

/** Buttons or fields of equal width on one line, and one under another at a large text size. */
export function EqualColumns({ children, gap = 'sm' }: Pick<StackProps, 'children' | 'gap'>) {
  if (useIsLargeText()) return <Column gap={gap}>{children}</Column>;
  return (
    <Inline gap={gap} align="flex-start">
      {Children.map(children, (child) => child && <View style={styles.grow}>{child}</View>)}
    </Inline>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row' },
  grow: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
});
