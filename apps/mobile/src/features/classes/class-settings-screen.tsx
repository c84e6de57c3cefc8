import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SchoolClass } from '@/api/types';
import { RowGroup } from '@/components/card';
import { Notice } from '@/components/notice';
import { SwitchRow } from '@/components/row';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { useAction } from '@/lib/use-action';

import { useCurrentClass } from './current-class';
import { useUpdateClass } from './use-update-class';

type Settings = SchoolClass['settings'];

const SETTING_NAMES = ['parentsSeeExpenses', 'parentsSeeAllPayments', 'teacherCanPost'] as const;

export function ClassSettingsScreen() {
  const { t } = useTranslation();
  const { settings } = useCurrentClass();
  const { isBusy, runAction } = useAction();
  const updateClass = useUpdateClass();
  const [lastChange, setLastChange] = useState<Partial<Settings>>();
  // A switch moves at once, and returns to the saved value if the write fails.
  const shownSettings = isBusy ? { ...settings, ...lastChange } : settings;

  async function saveChange(change: Partial<Settings>) {
    setLastChange(change);
    await updateClass(change);
  }

  return (
    <Screen title={t('classes.settings.title')}>
      <ScrollBody>
        <RowGroup>
          {SETTING_NAMES.map((name) => (
            <SwitchRow
              key={name}
              title={t(`classes.settings.${name}.title`)}
              subtitle={t(`classes.settings.${name}.hint`)}
              isOn={shownSettings[name]}
              onChange={(isOn) => runAction(() => saveChange({ [name]: isOn }), t('common.saved'))}
            />
          ))}
        </RowGroup>
        <Notice icon="lock-closed-outline" message={t('classes.settings.privacy')} />
      </ScrollBody>
    </Screen>
  );
}
