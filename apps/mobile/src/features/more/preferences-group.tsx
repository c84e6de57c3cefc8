import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { RowGroup } from '@/components/card';
import { type ChoiceProps, Segments } from '@/components/chips';
import type { IconName } from '@/components/icon';
import { Row } from '@/components/row';
import { GroupLabel } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { Caption } from '@/components/text';
import { IconTile } from '@/components/tile';
import { useServices } from '@/services/provider';

const LANGUAGES = ['system', 'pl', 'en'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

interface PreferenceRowProps<Value> extends ChoiceProps<Value> {
  title: string;
  hint: string;
  icon: IconName;
}

/** The sheet stays open after a choice, so that its effect can be seen and undone. */
function PreferenceRow<Value extends string>(props: PreferenceRowProps<Value>) {
  const { title, hint, icon, ...choice } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        leading={<IconTile icon={icon} tone="neutral" />}
        title={title}
        subtitle={choice.options.find((option) => option.value === choice.value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Segments {...choice} />
        <Caption>{hint}</Caption>
      </Sheet>
    </>
  );
}

export function PreferencesGroup() {
  const { t } = useTranslation();
  const { preferences } = useServices();
  const { language, theme } = useStore(preferences);
  return (
    <>
      <GroupLabel>{t('more.groups.app')}</GroupLabel>
      <RowGroup>
        <Row
          leading={<IconTile icon="notifications-circle-outline" tone="neutral" />}
          title={t('notifications.settings.title')}
          onPress={() => router.push('/notification-settings')}
        />
        <PreferenceRow
          title={t('more.language.title')}
          hint={t('more.language.hint')}
          icon="language-outline"
          options={LANGUAGES.map((value) => ({ value, label: t(`more.language.${value}`) }))}
          value={language}
          onChange={(value) => preferences.setState({ language: value })}
        />
        <PreferenceRow
          title={t('more.theme.title')}
          hint={t('more.theme.hint')}
          icon="contrast-outline"
          options={THEMES.map((value) => ({ value, label: t(`more.theme.${value}`) }))}
          value={theme}
          onChange={(value) => preferences.setState({ theme: value })}
        />
      </RowGroup>
    </>
  );
}
