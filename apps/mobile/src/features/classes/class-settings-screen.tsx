import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SchoolClass } from '@/api/types';
import { RowGroup } from '@/components/card';
import { Notice } from '@/components/notice';
import { QueryView } from '@/components/query-states';
import { SwitchRow } from '@/components/row';
import { Screen } from '@/components/screen';
import { useAction } from '@/lib/use-action';
import { useServices } from '@/services/provider';

import { useCurrentClass } from './current-class';
import { getClassesQuery } from './queries';
import { useUpdateClass } from './use-update-class';

type Settings = SchoolClass['settings'];

const SETTING_NAMES = ['parentsSeeExpenses', 'parentsSeeAllPayments', 'teacherCanPost'] as const;

interface SettingSwitchProps {
  name: keyof Settings;
  save: (change: Partial<Settings>) => Promise<void>;
}

/** Moves at once, and returns to the saved value if the write fails. */
function SettingSwitch({ name, save }: SettingSwitchProps) {
  const { t } = useTranslation();
  const { settings } = useCurrentClass();
  const { isBusy, runAction } = useAction();
  const [pendingValue, setPendingValue] = useState(false);

  function saveSetting(isOn: boolean) {
    setPendingValue(isOn);
    return save({ [name]: isOn });
  }

  return (
    <SwitchRow
      title={t(`classes.settings.${name}.title`)}
      subtitle={t(`classes.settings.${name}.hint`)}
      isOn={isBusy ? pendingValue : settings[name]}
      onChange={(isOn) => runAction(() => saveSetting(isOn), t('common.saved'))}
    />
  );
}

export function ClassSettingsScreen() {
  const { t } = useTranslation();
  const classesQuery = useQuery(getClassesQuery(useServices().api));
  const updateClass = useUpdateClass();
  return (
    <Screen title={t('classes.settings.title')}>
      <QueryView query={classesQuery}>
        {() => (
          <>
            <RowGroup>
              {SETTING_NAMES.map((name) => (
                <SettingSwitch key={name} name={name} save={updateClass} />
              ))}
            </RowGroup>
            <Notice icon="lock-closed-outline" message={t('classes.settings.privacy')} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
