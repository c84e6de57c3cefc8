import DateTimePicker from '@react-native-community/datetimepicker';
import { type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { useTheme } from '@/theme/use-theme';

export interface DatePickerProps {
  title: string;
  mode: 'date' | 'time';
  /** Only its local calendar and clock fields matter. */
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onSelect: (value: Date) => void;
  onClose: () => void;
}

/** Mounted only while it is open. */
export type DatePicker = ComponentType<DatePickerProps>;

function AndroidDatePicker({ title, value, onSelect, onClose, ...options }: DatePickerProps) {
  // A new Date on each render would reset the open dialog.
  const [initialValue] = useState(value);
  return (
    <DateTimePicker
      {...options}
      value={initialValue}
      is24Hour
      firstDayOfWeek={1}
      onValueChange={(_event, date) => onSelect(date)}
      onDismiss={onClose}
    />
  );
}

function IosDatePicker({ title, value, onSelect, onClose, ...options }: DatePickerProps) {
  const { t, i18n } = useTranslation();
  const { colors, scheme } = useTheme();
  const [draft, setDraft] = useState(value);
  return (
    <Sheet title={title} isOpen onClose={onClose}>
      <DateTimePicker
        {...options}
        value={draft}
        display={options.mode === 'date' ? 'inline' : 'spinner'}
        locale={i18n.language}
        accentColor={colors.primary}
        themeVariant={scheme}
        onValueChange={(_event, date) => setDraft(date)}
      />
      <Button label={t('common.done')} onPress={() => onSelect(draft)} />
    </Sheet>
  );
}

export const NativeDatePicker: DatePicker =
  Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
