import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormat } from '@/i18n/use-format';
import { toDay } from '@/lib/dates';
import { splitWallTime } from '@/lib/wall-time';
import { useAdapters } from '@/services/provider';

import { Icon } from '../icon';
import { Inline } from '../stack';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { FieldFrame, useFieldStyles } from './field-frame';
import type { FieldProps } from './text-field';

interface DateTimeFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  onChange?: (wallTime: string, previousWallTime: string) => void;
}

/** Holds a wall time. Android has no picker for both parts, so each has its own. */
export function DateTimeField<Values extends FieldValues>(props: DateTimeFieldProps<Values>) {
  const { control, name, label } = props;
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  const { formatDay } = useFormat();
  const fieldStyles = useFieldStyles();
  const { field, fieldState } = useController({ control, name });
  const [mode, setMode] = useState<'date' | 'time'>();
  const { day, time } = splitWallTime(field.value);
  const dayText = formatDay(day, 'full');
  const boxStyle = [fieldStyles.box, fieldState.invalid && fieldStyles.invalidBox];

  function selectDate(date: Date) {
    const previousWallTime = field.value;
    const wallTime = mode === 'date' ? `${toDay(date)}T${time}` : `${day}T${format(date, 'HH:mm')}`;
    setMode(undefined);
    field.onChange(wallTime);
    props.onChange?.(wallTime, previousWallTime);
  }

  return (
    <FieldFrame label={label} hint={props.hint} error={fieldState.error?.message}>
      <Inline wrap gap="sm" align="stretch">
        <Touchable
          aria-label={`${label}: ${dayText}`}
          onPress={() => setMode('date')}
          style={[boxStyle, styles.day]}
        >
          <Text style={fieldStyles.value}>{dayText}</Text>
          <Icon name="calendar-outline" color="secondaryText" size={18} />
        </Touchable>
        <Touchable
          aria-label={t('calendar.editor.timeOf', { label, time })}
          onPress={() => setMode('time')}
          style={boxStyle}
        >
          <Text style={styles.time}>{time}</Text>
          <Icon name="time-outline" color="secondaryText" size={18} />
        </Touchable>
      </Inline>
      {mode && (
        <DatePicker
          title={label}
          mode={mode}
          value={parseISO(field.value)}
          onClose={() => setMode(undefined)}
          onSelect={selectDate}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  day: { flexGrow: 1, flexShrink: 1 },
  time: { fontVariant: ['tabular-nums'] },
});
