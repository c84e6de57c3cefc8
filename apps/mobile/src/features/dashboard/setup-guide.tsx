import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/badge';
import { RowGroup } from '@/components/card';
import { Row } from '@/components/row';
import { Section } from '@/components/section';
import { IconTile } from '@/components/tile';

/** Leads the treasurer of a new class through its first steps, until all are done. */
export function SetupGuide({ overview }: { overview: Schemas['TreasurerOverview'] }) {
  const { t } = useTranslation();
  const hasChildren = overview.childCount > 0;
  const steps = [
    {
      key: 'children',
      icon: 'people-outline',
      href: hasChildren ? '/children' : '/children/add',
      isDone: hasChildren,
    },
    {
      key: 'parents',
      icon: 'mail-open-outline',
      href: '/invitations?role=parent',
      isDone: overview.memberCount > 1,
    },
    { key: 'due', icon: 'wallet-outline', href: '/due/new', isDone: overview.hasDues },
  ] as const;
  if (steps.every((step) => step.isDone)) return null;

  const doneBadge = <Badge tone="success" icon="checkmark-circle" label={t('common.done')} />;
  return (
    <Section title={t('dashboard.setup.title')}>
      <RowGroup>
        {steps.map(({ key, icon, href, isDone }) => (
          <Row
            key={key}
            leading={<IconTile icon={icon} tone={isDone ? 'neutral' : 'success'} />}
            title={t(`dashboard.setup.${key}.title`)}
            subtitle={!isDone && t(`dashboard.setup.${key}.message`)}
            trailing={isDone ? doneBadge : undefined}
            onPress={() => router.push(href)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
