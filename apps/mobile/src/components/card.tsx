import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { createStyles, useTheme } from '@/theme/use-theme';

import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => unknown;
}

export function Card({ children, onPress }: CardProps) {
  const styles = useStyles();
  const style = [styles.card, styles.padded];
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={style}>
      {children}
    </Touchable>
  );
}

/** A card of rows with a line between them. `isHighlighted` marks one that needs action. */
export function RowGroup(props: { children: ReactNode; isHighlighted?: boolean }) {
  const styles = useStyles();
  const rows = Children.toArray(props.children);
  if (rows.length === 0) return null;
  return (
    <View style={[styles.card, props.isHighlighted && styles.highlighted]}>
      {rows.map((row, index) => (
        <Fragment key={typeof row === 'object' && 'key' in row ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a card whose rows a virtualized list renders separately. */
export function RowSegment(props: { children: ReactNode; isFirst: boolean; isLast: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, props.isFirst && styles.first, props.isLast && styles.last]}>
      {props.children}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** The gradient card that leads a screen with one figure. */
export function SummaryCard({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.summaryStart, colors.summaryEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={useStyles().summary}
    >
      {children}
    </LinearGradient>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  padded: { padding: 14, gap: spacing.md },
  highlighted: { borderColor: colors.info },
  divider: { height: 1, backgroundColor: colors.border },
  segment: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  summary: {
    backgroundColor: colors.summaryEnd,
    borderRadius: radius.sheet,
    padding: spacing.xl,
    gap: spacing.md,
  },
}));
