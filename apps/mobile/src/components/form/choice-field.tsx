import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toggleItem } from '@/lib/collections';

import { RowGroup } from '../card';
import { type Option, Segments } from '../chips';
import { Icon } from '../icon';
import { CheckRow, Row } from '../row';
import { Section } from '../section';
import { Sheet } from '../sheet';
import { PickerField } from './date-field';
import { FieldError, FieldFrame } from './field-frame';
import type { FieldProps } from './text-field';

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: (Option<string> & { description?: string })[];
}

export function SegmentsField<Values extends FieldValues>(props: ChoiceFieldProps<Values>) {
  const { field, fieldState } = useController({ control: props.control, name: props.name });
  return (
    <FieldFrame label={props.label} hint={props.hint} error={fieldState.error?.message}>
      <Segments options={props.options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}

/** Picks one of many options in a sheet. */
export function SelectField<Values extends FieldValues>(
  props: ChoiceFieldProps<Values> & { onChange?: (value: string) => void },
) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: props.control, name: props.name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = props.options.find((option) => option.value === field.value);
  return (
    <>
      <PickerField
        label={props.label}
        text={selectedOption?.label ?? t('common.choose')}
        icon="chevron-down"
        hint={props.hint}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={props.label} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <RowGroup>
          {props.options.map((option) => (
            <Row
              key={option.value}
              title={option.label}
              subtitle={option.description}
              accessory={option === selectedOption && <Icon name="checkmark" color="primary" />}
              onPress={() => {
                setIsOpen(false);
                field.onChange(option.value);
                props.onChange?.(option.value);
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

/** Holds the array of checked values. */
export function ChecklistField<Values extends FieldValues>(
  props: ChoiceFieldProps<Values> & {
    canSelectAll?: boolean;
    onChange?: (values: string[]) => void;
  },
) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: props.control, name: props.name });
  const checkedValues: string[] = field.value;
  const isAllChecked = props.options.every((option) => checkedValues.includes(option.value));

  function setCheckedValues(values: string[]) {
    field.onChange(values);
    props.onChange?.(values);
  }

  const selectAllAction = {
    label: isAllChecked ? t('common.selectNone') : t('common.selectAll'),
    onPress: () =>
      setCheckedValues(isAllChecked ? [] : props.options.map((option) => option.value)),
  };
  return (
    <Section title={props.label} action={props.canSelectAll ? selectAllAction : undefined}>
      <FieldError message={fieldState.error?.message} />
      <RowGroup>
        {props.options.map((option) => (
          <CheckRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            isChecked={checkedValues.includes(option.value)}
            onToggle={() => setCheckedValues(toggleItem(checkedValues, option.value))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
