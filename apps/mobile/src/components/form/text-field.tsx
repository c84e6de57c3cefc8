import { useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { formatWithMask, type Mask } from 'react-native-mask-input';

import { useFormat } from '@/i18n/use-format';
import { extractAccountDigits } from '@/lib/bank-account';
import { useIsLargeText } from '@/theme/use-large-text';
import { useTheme } from '@/theme/use-theme';

import { MAX_FONT_SCALE, Text } from '../text';
import { FieldFrame, useFieldStyles } from './field-frame';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, unknown>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values>, TextInputProps {
  suffix?: string;
  /** Rewrites what was typed or pasted. */
  formatText?: (text: string) => string;
}

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { control, name, label, hint, suffix, formatText, onChangeText, style, ...inputProps } =
    props;
  const { colors } = useTheme();
  const styles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  // A last field, or one that a picker follows, passes `returnKeyType="done"`, which closes the keyboard.
  const hasOwnReturnKey =
    inputProps.multiline || inputProps.onSubmitEditing || inputProps.returnKeyType;

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <View
        style={[
          styles.box,
          fieldState.invalid && styles.invalidBox,
          isFocused && (fieldState.invalid ? styles.focusedInvalidBox : styles.focusedBox),
        ]}
      >
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={(text) => {
            onChange(formatText ? formatText(text) : text);
            onChangeText?.(text);
          }}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          {...(!hasOwnReturnKey && NEXT_FIELD_PROPS)}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
          {...inputProps}
        />
        {!!suffix && <Text color="secondaryText">{suffix}</Text>}
      </View>
    </FieldFrame>
  );
}

const NEXT_FIELD_PROPS: TextInputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/** Holds the typed text; `createAmountSchema` turns it into grosze. */
export function AmountField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { t } = useTranslation();
  const { formatAmountInput } = useFormat();
  return (
    <TextField
      inputMode="decimal"
      placeholder={formatAmountInput(0)}
      suffix={t('common.currency')}
      {...props}
    />
  );
}

const ACCOUNT_MASK: Mask = [...'00 0000 0000 0000 0000 0000 0000'].map((character) =>
  character === '0' ? /\d/ : character,
);

function formatAccountText(text: string): string {
  return formatWithMask({ text: extractAccountDigits(text), mask: ACCOUNT_MASK }).masked;
}

export function BankAccountField<Values extends FieldValues>(props: FieldProps<Values>) {
  return (
    <TextField
      inputMode="numeric"
      multiline={useIsLargeText()}
      placeholder="00 0000 0000 0000 …"
      formatText={formatAccountText}
      {...props}
    />
  );
}
