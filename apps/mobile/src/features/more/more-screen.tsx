import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card';
import { Row } from '@/components/row';
import { TabScreen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { IconTile } from '@/components/tile';
import { useSignOut } from '@/features/auth/use-session';
import { useIsTreasurer } from '@/features/classes/current-class';

export function MoreScreen() {
  const { t } = useTranslation();
  const isTreasurer = useIsTreasurer();
  const signOut = useSignOut();
  return (
    <TabScreen header={t('common.tabs.more')}>
      <ScrollBody>
        {isTreasurer && (
          <RowGroup>
            <Row
              leading={<IconTile icon="people-outline" />}
              title={t('children.title')}
              onPress={() => router.push('/children')}
            />
            <Row
              leading={<IconTile icon="mail-open-outline" />}
              title={t('invitations.title')}
              onPress={() => router.push('/invitations')}
            />
          </RowGroup>
        )}
        <RowGroup>
          <Row
            leading={<IconTile icon="swap-horizontal-outline" tone="neutral" />}
            title={t('classes.picker.title')}
            onPress={() => router.push('/classes')}
          />
          <Row
            leading={<IconTile icon="log-out-outline" tone="neutral" />}
            title={t('auth.signOut')}
            onPress={signOut}
          />
        </RowGroup>
      </ScrollBody>
    </TabScreen>
  );
}
