import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Pressable, RefreshControl, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Schemas } from '@/api/types';
import { Icon } from '@/components/icon';
import { useRefreshProps } from '@/components/scroll-body';
import { Inline } from '@/components/stack';
import { Caption, Text } from '@/components/text';
import { STATUS_APPEARANCES } from '@/features/dues/status-badge';
import { useFormat } from '@/i18n/use-format';
import { joinDetails } from '@/lib/text';
import { spacing, tones } from '@/theme/tokens';
import { createStyles, useTheme } from '@/theme/use-theme';

const NAME_COLUMN_WIDTH = 136;
const DUE_COLUMN_WIDTH = 76;
/** The columns do not grow with their text, so it scales less than elsewhere. */
const MAX_FONT_SCALE = 1.3;
const LEGEND_STATUSES = ['paid', 'partial', 'open', 'overdue'] as const;

type Due = Schemas['OverviewDue'];
type OverviewRow = Schemas['OverviewRow'];

interface DueColumn {
  due: Due;
  cellIndex: number;
}

/** Open dues go first, then the newest. */
function listColumns(dues: Due[]): DueColumn[] {
  const columns = dues.map((due, cellIndex) => ({ due, cellIndex })).reverse();
  return ['open', 'closed'].flatMap((status) => columns.filter(({ due }) => due.status === status));
}

/** Moves against the table's horizontal scroll, so that it stays at the left edge. */
function FixedCell({ scrollX, children }: { scrollX: Animated.Value; children: ReactNode }) {
  return (
    <Animated.View style={[useStyles().nameCell, { transform: [{ translateX: scrollX }] }]}>
      {children}
    </Animated.View>
  );
}

function DueHeader({ due }: { due: Due }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/due/${due.id}`)}
      style={({ pressed }) => [styles.cell, styles.dueHeader, pressed && styles.pressed]}
    >
      <Text variant="tab" align="center" numberOfLines={3} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {due.title}
      </Text>
      <Caption variant="tab" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {due.status === 'open' ? formatDay(due.deadline, 'short') : t('reports.overview.closed')}
      </Caption>
    </Pressable>
  );
}

/** Screen readers hear only the unpaid cells of a row. */
function StatusCell({ cell, due }: { cell: Schemas['OverviewCell'] | null; due: Due }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAmount, formatAmountInput } = useFormat();
  const styles = useStyles();
  if (!cell?.remainingAmount) {
    return (
      <View aria-hidden style={styles.cell}>
        {cell ? <Icon name={STATUS_APPEARANCES.paid.icon} color="success" /> : <Caption>–</Caption>}
      </View>
    );
  }
  const { status, remainingAmount } = cell;
  const { icon, tone } = STATUS_APPEARANCES[status];
  const { foreground, background } = tones[tone];
  return (
    <View
      role="img"
      aria-label={`${due.title}: ${t(`dues.status.${status}`)}, ${formatAmount(remainingAmount)}`}
      style={[styles.cell, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} size={16} />
      <Text variant="label" color={foreground} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatAmountInput(remainingAmount)}
      </Text>
    </View>
  );
}

function ChildRow(props: { row: OverviewRow; columns: DueColumn[]; scrollX: Animated.Value }) {
  const { row, columns, scrollX } = props;
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const styles = useStyles();
  const details = joinDetails(
    row.owedAmount > 0 && t('dues.remaining', { amount: formatAmount(row.owedAmount) }),
    row.credit > 0 && t('reports.credit', { amount: formatAmount(row.credit) }),
    !row.active && t('reports.overview.inactiveChild'),
  );
  // Not a Touchable: scaling a row that is several screens wide would shift it sideways.
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/child/${row.id}`)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <FixedCell scrollX={scrollX}>
        <Text variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {row.name}
        </Text>
        {!!details && (
          <Text
            variant="label"
            color={row.overdueAmount > 0 ? 'danger' : 'secondaryText'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {details}
          </Text>
        )}
      </FixedCell>
      {columns.map(({ due, cellIndex }) => (
        <StatusCell key={due.id} due={due} cell={row.cells[cellIndex] ?? null} />
      ))}
    </Pressable>
  );
}

interface OverviewTableProps {
  dues: Due[];
  rows: OverviewRow[];
  onRefresh: () => Promise<unknown>;
}

/** Scrolls both ways, with the names and the due titles fixed. */
export function OverviewTable({ dues, rows, onRefresh }: OverviewTableProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshProps = useRefreshProps(onRefresh);
  const [scrollX] = useState(() => new Animated.Value(0));
  const columns = listColumns(dues);
  const tableWidth = NAME_COLUMN_WIDTH + dues.length * DUE_COLUMN_WIDTH;
  const width = Math.max(tableWidth, useWindowDimensions().width);

  return (
    <>
      <Animated.ScrollView
        horizontal
        bounces={false}
        style={styles.table}
        scrollEventThrottle={1}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
          useNativeDriver: true,
        })}
      >
        <View style={{ width }}>
          <View style={styles.row}>
            <FixedCell scrollX={scrollX}>
              <Caption maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {t('reports.overview.child')}
              </Caption>
            </FixedCell>
            {columns.map(({ due }) => (
              <DueHeader key={due.id} due={due} />
            ))}
          </View>
          <FlashList
            data={rows}
            keyExtractor={(row) => row.id}
            renderItem={({ item }) => <ChildRow row={item} columns={columns} scrollX={scrollX} />}
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={<RefreshControl {...refreshProps} />}
          />
        </View>
      </Animated.ScrollView>
      <Inline
        aria-hidden
        wrap
        gap="sm"
        justify="center"
        style={[styles.legend, { paddingBottom: insets.bottom + spacing.sm }]}
      >
        {LEGEND_STATUSES.map((status) => (
          <Inline key={status} gap="xs">
            <Icon
              name={STATUS_APPEARANCES[status].icon}
              color={tones[STATUS_APPEARANCES[status].tone].foreground}
              size={13}
            />
            <Caption variant="tab">{t(`dues.status.${status}`)}</Caption>
          </Inline>
        ))}
      </Inline>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  table: { flex: 1, borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  row: { minHeight: 48, flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
  nameCell: {
    width: NAME_COLUMN_WIDTH,
    zIndex: 1,
    justifyContent: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  cell: { width: DUE_COLUMN_WIDTH, flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  dueHeader: { justifyContent: 'flex-end', paddingHorizontal: 2, paddingVertical: spacing.sm },
  pressed: { backgroundColor: colors.fill },
  legend: { padding: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
}));
