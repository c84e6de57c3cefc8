import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Chips } from '@/components/chips';
import { useFieldStyles } from '@/components/form/field-frame';
import { Icon } from '@/components/icon';
import { MAX_FONT_SCALE } from '@/components/text';
import { useTheme } from '@/theme/use-theme';

import { CATEGORIES, type Category } from './categories';
import { TITLE_MAX_LENGTH } from './expense-fields';
import type { ExpenseFilter } from './queries';

const DEBOUNCE_MS = 300;

interface ExpenseSearchProps {
  category: Category | undefined;
  onChange: (change: Pick<ExpenseFilter, 'search' | 'category'>) => void;
}

export function ExpenseSearch({ category, onChange }: ExpenseSearchProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useFieldStyles();
  const [text, setText] = useState('');

  const applyText = useEffectEvent(() => onChange({ search: text.trim() || undefined }));
  useEffect(() => {
    const timer = setTimeout(() => applyText(), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <>
      <View style={styles.box}>
        <Icon name="search" color="secondaryText" size={18} />
        <TextInput
          autoFocus
          aria-label={t('expenses.searchField')}
          placeholder={t('expenses.searchField')}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          maxLength={TITLE_MAX_LENGTH}
          returnKeyType="search"
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
      </View>
      <Chips<Category | 'all'>
        options={[
          { value: 'all', label: t('expenses.allCategories') },
          ...CATEGORIES.map((value) => ({ value, label: t(`expenses.categories.${value}`) })),
        ]}
        value={category ?? 'all'}
        onChange={(value) => onChange({ category: value === 'all' ? undefined : value })}
      />
    </>
  );
}
