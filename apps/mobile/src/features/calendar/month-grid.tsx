import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/button';
import { Column, Inline } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useFormat } from '@/i18n/use-format';
import { getToday } from '@/lib/dates';
import { radius, size, spacing, tones } from '@/theme/tokens';
import { createStyles, useTheme } from '@/theme/use-theme';

import { EVENT_TYPE_STYLES, type EventSummary, filterEventsByDays } from './events';
import { formatMonth, getMonth, getMonthRange, listWeeks, shiftMonth } from './months';

const MAX_DOT_COUNT = 3;
/** Seven touch targets, the card's borders and the screen's padding. */
const INSET_GRID_MIN_WIDTH = 7 * size.touchTarget + 2 + 2 * spacing.lg;

interface DayCellProps {
  day: string;
  events: EventSummary[];
  isSelected: boolean;
  onPress: () => void;
}

function DayCell({ day, events, isSelected, onPress }: DayCellProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { colors } = useTheme();
  const styles = useStyles();
  const isToday = day === getToday();
  const labelParts = [
    formatDay(day, 'full'),
    isToday && t('common.today'),
    events.length > 0 && t('calendar.eventCount', { count: events.length }),
  ];
  const unselectedColor = isToday ? 'success' : 'text';

  function getDotColor({ type, cancelled }: EventSummary) {
    if (isSelected) return colors.onPrimary;
    return colors[tones[cancelled ? 'neutral' : EVENT_TYPE_STYLES[type].tone].foreground];
  }

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          variant={isToday || events.length > 0 ? 'button' : 'body'}
          color={isSelected ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={1.3}
        >
          {Number(day.slice(-2))}
        </Text>
        <View style={styles.dots}>
          {events.slice(0, MAX_DOT_COUNT).map((event) => (
            <View key={event.id} style={[styles.dot, { backgroundColor: getDotColor(event) }]} />
          ))}
        </View>
      </View>
    </Touchable>
  );
}

interface MonthGridProps {
  month: string;
  events: EventSummary[];
  selectedDay: string | undefined;
  onMonthChange: (month: string) => void;
  /** Pressing the selected day clears the selection. */
  onDayChange: (day: string | undefined) => void;
}

export function MonthGrid({ month, selectedDay, onMonthChange, ...props }: MonthGridProps) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < INSET_GRID_MIN_WIDTH;
  const { firstDay, lastDay } = getMonthRange(month);
  const events = filterEventsByDays(props.events, firstDay, lastDay);
  return (
    <Column gap="none" style={[styles.grid, isNarrow && styles.fullWidthGrid]}>
      <Inline gap="none">
        <Text variant="heading" role="heading" style={styles.title}>
          {formatMonth(month, language)}
        </Text>
        <IconButton
          label={t('calendar.previousMonth')}
          icon="chevron-back"
          onPress={() => onMonthChange(shiftMonth(month, -1))}
        />
        <IconButton
          label={t('calendar.nextMonth')}
          icon="chevron-forward"
          onPress={() => onMonthChange(shiftMonth(month, 1))}
        />
      </Inline>
      <Inline gap="none" aria-hidden>
        {t('calendar.weekdays')
          .split(' ')
          .map((weekday) => (
            <Text
              key={weekday}
              variant="label"
              color="secondaryText"
              align="center"
              maxFontSizeMultiplier={1.3}
              style={styles.weekday}
            >
              {weekday}
            </Text>
          ))}
      </Inline>
      {listWeeks(month).map((days) => (
        <Inline key={days[0]} gap="none">
          {days.map((day) =>
            getMonth(day) === month ? (
              <DayCell
                key={day}
                day={day}
                events={filterEventsByDays(events, day, day)}
                isSelected={day === selectedDay}
                onPress={() => props.onDayChange(day === selectedDay ? undefined : day)}
              />
            ) : (
              <View key={day} style={styles.cell} />
            ),
          )}
        </Inline>
      ))}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  grid: {
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  fullWidthGrid: { marginHorizontal: -spacing.lg, paddingHorizontal: spacing.xs, borderRadius: 0 },
  title: { flex: 1, paddingLeft: spacing.lg },
  weekday: { flex: 1, paddingVertical: spacing.xs },
  cell: { flex: 1, minHeight: size.touchTarget, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 40,
    height: 40,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { backgroundColor: colors.successTint },
  selected: { backgroundColor: colors.primary },
  dots: { position: 'absolute', bottom: spacing.xs, flexDirection: 'row', gap: 2 },
  dot: { width: 5, height: 5, borderRadius: radius.pill },
}));
