import { StyleSheet } from 'react-native';

import { Column } from './stack';
import { Caption, Text } from './text';

/** A read-only value under its label, for a RowGroup. */
export function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <Column accessible gap="none" style={styles.row}>
      <Caption>{label}</Caption>
      <Text variant="strong">{value}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 14, paddingVertical: 11 } });
