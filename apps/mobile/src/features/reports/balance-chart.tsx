import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import type { Schemas } from '@/api/types';
import { Card } from '@/components/card';
import { Section } from '@/components/section';
import { Caption } from '@/components/text';
import { useFormat } from '@/i18n/use-format';
import { DATE_LOCALES, parseDay } from '@/lib/dates';
import { typography } from '@/theme/tokens';
import { createStyles, useTheme } from '@/theme/use-theme';

import { buildAxis } from './chart-axis';

const CHART_HEIGHT = 150;
const AXIS_LABEL_WIDTH = 44;
/** The page margins, the card's border and padding, and the axis labels. */
const HORIZONTAL_INSET = 2 * (16 + 15) + AXIS_LABEL_WIDTH;
const EDGE_SPACING = 14;
const MONTH_LABEL_WIDTH = 36;

export function BalanceChart({ summary }: { summary: Schemas['ReportSummary'] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { language, formatAmount, formatDay } = useFormat();
  const width = useWindowDimensions().width - HORIZONTAL_INSET;
  const { months, openingBalance } = summary;

  const balances = [openingBalance, ...months.map(({ balance }) => balance)];
  if (balances.every((balance) => balance === 0)) return null;

  const { start, step, sectionCount } = buildAxis(balances);
  const spacing = (width - 2 * EDGE_SPACING) / months.length;
  const labelInterval = Math.ceil(MONTH_LABEL_WIDTH / spacing);
  const monthPoints = months.map(({ date, balance }, index) => {
    const hasLabel = (months.length - 1 - index) % labelInterval === 0;
    const label = format(parseDay(date), 'LLL', { locale: DATE_LOCALES[language] });
    return { value: balance - start, label: hasLabel ? label : '' };
  });
  const axisLabels = Array.from({ length: sectionCount + 1 }, (_, index) =>
    ((start + index * step) / 100).toLocaleString(language),
  );
  const description = [
    `${t('reports.totals.openingBalance')}: ${formatAmount(openingBalance)}`,
    ...months.map(({ date, balance }) => `${formatDay(date)}: ${formatAmount(balance)}`),
  ].join('; ');

  return (
    <Section title={t('reports.balanceChart')}>
      <Card>
        <View accessible role="img" aria-label={description}>
          <LineChart
            data={[{ value: openingBalance - start }, ...monthPoints]}
            width={width}
            height={CHART_HEIGHT}
            spacing={spacing}
            initialSpacing={EDGE_SPACING}
            endSpacing={0}
            disableScroll
            // The chart starts timers of this length even when it is not animated.
            animationDuration={0}
            maxValue={step * sectionCount}
            noOfSections={sectionCount}
            yAxisLabelTexts={axisLabels}
            yAxisLabelWidth={AXIS_LABEL_WIDTH}
            yAxisThickness={0}
            yAxisTextStyle={styles.axisLabel}
            xAxisLabelTextStyle={[
              styles.axisLabel,
              styles.monthLabel,
              { marginLeft: (spacing - MONTH_LABEL_WIDTH) / 2 },
            ]}
            xAxisColor={colors.border}
            rulesColor={colors.border}
            rulesType="solid"
            color={colors.primary}
            thickness={3}
            dataPointsColor={colors.primary}
            areaChart
            startFillColor={colors.primary}
            endFillColor={colors.primary}
            startOpacity={0.25}
            endOpacity={0.02}
          />
        </View>
        <Caption>{t('reports.balanceChartHint')}</Caption>
      </Card>
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  axisLabel: { ...typography.tab, color: colors.secondaryText },
  monthLabel: { width: MONTH_LABEL_WIDTH, maxWidth: MONTH_LABEL_WIDTH, textAlign: 'center' },
}));
