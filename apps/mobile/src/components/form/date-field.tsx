import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { useFormat } from '@/i18n/use-format';
import { parseDay, toDay } from '@/lib/dates';
import { useAdapters } from '@/services/provider';

import { Icon, type IconName } from '../icon';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { FieldFrame, useFieldStyles } from './field-frame';
import type { FieldProps } from './text-field';

interface PickerFieldProps {
  label: string;
  /** The current choice, as the user reads it. */
  text: string;
  icon: IconName;
  hint?: string;
  error?: string;
  onPress: () => void;
}

/** A field that opens a picker instead of the keyboard. */
export function PickerField({ label, text, icon, hint, error, onPress }: PickerFieldProps) {
  const styles = useFieldStyles();
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={onPress}
        style={[styles.box, !!error && styles.invalidBox]}
      >
        <Text style={styles.value}>{text}</Text>
        <Icon name={icon} color="secondaryText" size={18} />
      </Touchable>
    </FieldFrame>
  );
}

interface DateFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  minimumDay?: string;
  maximumDay?: string;
  /** Uses the short date, for a field that shares its line. */
  isCompact?: boolean;
  onChange?: (day: string) => void;
}

/** Holds a `YYYY-MM-DD` day. */
export function DateField<Values extends FieldValues>(props: DateFieldProps<Values>) {
  const { control, name, label, minimumDay, maximumDay } = props;
  const { DatePicker } = useAdapters();
  const { formatDay } = useFormat();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        text={formatDay(field.value, props.isCompact ? 'short' : 'full')}
        icon="calendar-outline"
        hint={props.hint}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={label}
          mode="date"
          value={parseDay(field.value)}
          minimumDate={minimumDay ? parseDay(minimumDay) : undefined}
          maximumDate={maximumDay ? parseDay(maximumDay) : undefined}
          onClose={() => setIsOpen(false)}
          onSelect={(date) => {
            setIsOpen(false);
            field.onChange(toDay(date));
            props.onChange?.(toDay(date));
          }}
        />
      )}
    </>
  );
}
