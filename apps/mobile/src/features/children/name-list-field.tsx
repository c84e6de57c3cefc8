import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/button';
import { type FieldProps, TextField } from '@/components/form/text-field';
import { Notice } from '@/components/notice';
import { Inline } from '@/components/stack';
import { Text } from '@/components/text';

import { parseNameList, swapNameOrder } from './name-list';

interface NameListFieldProps<Values extends FieldValues> extends Omit<FieldProps<Values>, 'label'> {
  /** How many names this form saves itself. The rest carry over to the next screen. */
  batchSize?: number;
}

export function NameListField<Values extends FieldValues>(props: NameListFieldProps<Values>) {
  const { control, name, batchSize = Infinity } = props;
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const names = parseNameList(field.value);
  return (
    <>
      <TextField
        control={control}
        name={name}
        label={t('children.list.label')}
        placeholder={t('children.list.placeholder')}
        hint={t('children.list.hint')}
        multiline
        autoCapitalize="words"
        autoCorrect={false}
      />
      {names.length > 0 && (
        <Inline justify="space-between" gap="xs" wrap>
          <Text variant="captionStrong">{t('children.count', { count: names.length })}</Text>
          <TextButton
            label={t('children.list.swapOrder')}
            onPress={() => field.onChange(names.map(swapNameOrder).join('\n'))}
          />
        </Inline>
      )}
      {names.length > batchSize && (
        <Notice tone="info" message={t('children.list.carryOver', { batchSize })} />
      )}
    </>
  );
}
