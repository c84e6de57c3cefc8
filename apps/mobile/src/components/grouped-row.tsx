import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { GroupedItem } from '@/lib/grouped-items';
import { spacing } from '@/theme/tokens';

import { RowSegment } from './card';
import { GroupLabel } from './section';
import { Column } from './stack';

/** One row of a group's card. The first row also draws the group's label. */
export function GroupedRow(props: { position: GroupedItem<unknown>; children: ReactNode }) {
  const { groupLabel, isFirst, isLast } = props.position;
  return (
    <Column gap="sm" style={isLast && styles.lastRow}>
      {isFirst && <GroupLabel>{groupLabel}</GroupLabel>}
      <RowSegment isFirst={isFirst} isLast={isLast}>
        {props.children}
      </RowSegment>
    </Column>
  );
}

const styles = StyleSheet.create({ lastRow: { paddingBottom: spacing.md } });
