import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DatePickerProps } from '@/adapters/date-picker';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { radius, size, spacing, typography } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDatePicker({ title, mode, value, ...props }: DatePickerProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const pattern = PATTERNS[mode];
  const [text, setText] = useState(format(value, pattern));
  const date = parse(text, pattern, value);
  return (
    <Sheet title={title} isOpen onClose={props.onClose}>
      <input
        type={mode}
        aria-label={title}
        value={text}
        min={props.minimumDate && format(props.minimumDate, pattern)}
        max={props.maximumDate && format(props.maximumDate, pattern)}
        onChange={(event) => setText(event.target.value)}
        style={{
          height: size.button,
          paddingInline: spacing.lg,
          border: `1px solid ${colors.fieldBorder}`,
          borderRadius: radius.control,
          background: colors.card,
          color: colors.text,
          colorScheme: scheme,
          fontFamily: typography.body.fontFamily,
          fontSize: typography.body.fontSize,
        }}
      />
      <Button
        label={t('common.done')}
        isDisabled={!isValid(date)}
        onPress={() => props.onSelect(date)}
      />
    </Sheet>
  );
}
