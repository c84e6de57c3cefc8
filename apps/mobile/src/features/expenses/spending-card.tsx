import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card } from '@/components/card';
import { Column, Inline } from '@/components/stack';
import { Amount, Caption, Text } from '@/components/text';
import { radius, spacing, tones } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { type Category, CATEGORY_TILES, listCategoryShares } from './categories';

export function SpendingCard({ summary }: { summary: Schemas['ExpenseSummary'] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const shares = listCategoryShares(summary.categories);
  const getFill = (category: Category) => ({
    backgroundColor: colors[tones[CATEGORY_TILES[category].tone].foreground],
  });

  return (
    <Card>
      <Inline wrap align="flex-end" justify="space-between" gap="sm">
        <Column accessible gap="none">
          <Caption>{t('expenses.balance')}</Caption>
          <Amount
            value={summary.balance}
            variant="title"
            color={summary.balance < 0 ? 'danger' : 'text'}
          />
        </Column>
        <Column accessible gap="none">
          <Caption>{t('expenses.spent')}</Caption>
          <Amount value={summary.spentAmount} />
        </Column>
      </Inline>
      {shares.length > 0 && (
        <>
          <View aria-hidden style={styles.bar}>
            {shares.map(({ category, percent }) => (
              <View key={category} style={[styles.segment, getFill(category), { flex: percent }]} />
            ))}
          </View>
          <View style={styles.legend}>
            {shares.map(({ category, percent }) => (
              <Inline key={category} gap="xs">
                <View style={[styles.dot, getFill(category)]} />
                <Text variant="label" color="secondaryText">
                  {`${t(`expenses.categories.${category}`)} ${percent || '<1'}%`}
                </Text>
              </Inline>
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: 12, flexDirection: 'row', gap: 2, borderRadius: radius.pill, overflow: 'hidden' },

  segment: { minWidth: spacing.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.pill },
});
