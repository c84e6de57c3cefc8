import { useQuery } from '@tanstack/react-query';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { RowGroup } from '@/components/card';
import { Notice } from '@/components/notice';
import { QueryView } from '@/components/query-states';
import { SwitchRow } from '@/components/row';
import { Screen } from '@/components/screen';
import { GroupLabel } from '@/components/section';
import { useUser } from '@/features/auth/use-session';
import { useCurrentClass } from '@/features/classes/current-class';
import { useAction } from '@/lib/use-action';
import { useServices } from '@/services/provider';

import { PushBanner } from './push-banner';
import { getNotificationPreferencesQuery } from './queries';

type Preference = Schemas['NotificationPreference'];
type Channel = 'push' | 'mail';

const GROUPS_WITHOUT_MONEY: Preference['group'][] = ['events', 'board'];

function PreferenceSwitch({ preference, channel }: { preference: Preference; channel: Channel }) {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const { isBusy, runAction } = useAction();
  const write = useWrite();
  const [pendingValue, setPendingValue] = useState(false);
  const { group } = preference;

  async function savePreference(isOn: boolean) {
    setPendingValue(isOn);
    await write('patch', '/me/notification-preferences', { body: { group, [channel]: isOn } });
    queryClient.setQueryData(getNotificationPreferencesQuery(api).queryKey, (preferences) =>
      preferences?.map((saved) => (saved.group === group ? { ...saved, [channel]: isOn } : saved)),
    );
  }

  return (
    <SwitchRow
      title={t(`notifications.groups.${group}.title`)}
      subtitle={channel === 'push' && t(`notifications.groups.${group}.hint`)}
      isOn={isBusy ? pendingValue : preference[channel]}
      onChange={(isOn) => runAction(() => savePreference(isOn))}
    />
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const query = useQuery(getNotificationPreferencesQuery(useServices().api));
  const { canSeeDues } = useCurrentClass().permissions;
  const channels: Channel[] = useUser()?.email ? ['push', 'mail'] : ['push'];
  const isRelevant = ({ group }: Preference) => canSeeDues || GROUPS_WITHOUT_MONEY.includes(group);

  return (
    <Screen title={t('notifications.settings.title')}>
      <QueryView query={query}>
        {(preferences) => (
          <>
            <PushBanner />
            {channels.map((channel) => (
              <Fragment key={channel}>
                <GroupLabel>{t(`notifications.settings.${channel}`)}</GroupLabel>
                <RowGroup>
                  {preferences.filter(isRelevant).map((preference) => (
                    <PreferenceSwitch
                      key={preference.group}
                      preference={preference}
                      channel={channel}
                    />
                  ))}
                </RowGroup>
              </Fragment>
            ))}
            <Notice message={t('notifications.settings.note')} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
