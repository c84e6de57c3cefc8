import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/row';
import { Avatar } from '@/components/tile';

export function OwnChildRow({ child }: { child: { id: string; name: string } }) {
  const { t } = useTranslation();
  return (
    <Row
      leading={<Avatar name={child.name} />}
      title={child.name}
      subtitle={t('dashboard.childAccount')}
      onPress={() => router.push(`/child/${child.id}`)}
    />
  );
}
