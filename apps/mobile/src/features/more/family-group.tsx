import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card';
import { Row } from '@/components/row';
import { GroupLabel } from '@/components/section';
import { IconTile } from '@/components/tile';
import { useCurrentClass } from '@/features/classes/current-class';
import { OwnChildRow } from '@/features/dashboard/own-child-row';

import { LinkChildSheet } from './link-child-sheet';

export function FamilyGroup() {
  const { t } = useTranslation();
  const { membershipId, role, ownChildren, pendingChildCount } = useCurrentClass();
  const [isLinking, setIsLinking] = useState(false);
  const hasChildren = ownChildren.length > 0;
  if (role === 'teacher' && !hasChildren && pendingChildCount === 0) return null;

  // A treasurer needs no code, and picks their child on the class list.
  const isTreasurer = role === 'treasurer';
  return (
    <>
      <GroupLabel>{t('more.groups.family')}</GroupLabel>
      <RowGroup>
        {ownChildren.map((child) => (
          <OwnChildRow key={child.id} child={child} />
        ))}
        {pendingChildCount > 0 && (
          <Row
            leading={<IconTile icon="hourglass-outline" tone="info" />}
            title={t('more.family.pending', { count: pendingChildCount })}
          />
        )}
        <Row
          leading={<IconTile icon="add" tone="neutral" />}
          title={hasChildren ? t('more.family.addAnother') : t('more.family.add')}
          subtitle={isTreasurer ? t('more.family.pickHint') : t('more.family.codeHint')}
          onPress={() => (isTreasurer ? setIsLinking(true) : router.push('/join'))}
        />
      </RowGroup>
      {isLinking && (
        <LinkChildSheet
          membershipId={membershipId}
          linkedChildIds={ownChildren.map((child) => child.id)}
          hint={t('more.family.linkHint')}
          onClose={() => setIsLinking(false)}
        />
      )}
    </>
  );
}
