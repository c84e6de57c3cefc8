import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';

import type { Schemas } from '@/api/types';
import { Card } from '@/components/card';
import { Section } from '@/components/section';
import { Column, Inline } from '@/components/stack';
import { Amount, Caption, Text } from '@/components/text';
import { CATEGORY_TILES, listCategoryShares } from '@/features/expenses/categories';
import { sumAmounts } from '@/lib/money';
import { radius, tones } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

const OUTER_RADIUS = 88;
const INNER_RADIUS = 64;

/** The legend gives every figure as text, so screen readers skip the ring. */
export function SpendingChart({ spending }: Pick<Schemas['ReportSummary'], 'spending'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const total = sumAmounts(spending.map(({ amount }) => amount));
  const slices = listCategoryShares(spending).map(({ category, amount, percent }) => ({
    category,
    percent,
    value: amount,
    color: colors[tones[CATEGORY_TILES[category].tone].foreground],
  }));

  return (
    <Section title={t('reports.spendingChart')}>
      <Card>
        {total === 0 ? (
          <Caption>{t('reports.noSpending')}</Caption>
        ) : (
          <Column aria-hidden align="center">
            <PieChart
              data={slices}
              donut
              radius={OUTER_RADIUS}
              innerRadius={INNER_RADIUS}
              innerCircleColor={colors.card}
              strokeColor={colors.card}
              strokeWidth={2}
              centerLabelComponent={() => <Amount value={total} maxFontSizeMultiplier={1} />}
            />
          </Column>
        )}
        {slices.map(({ category, percent, value, color }) => (
          <Inline key={category} accessible gap="sm">
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Inline grow gap="sm" wrap>
              <Text>{t(`expenses.categories.${category}`)}</Text>
              <Caption>{`${percent}%`}</Caption>
            </Inline>
            <Amount value={value} />
          </Inline>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ swatch: { width: 10, height: 10, borderRadius: radius.pill } });
