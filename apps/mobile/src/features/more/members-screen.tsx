import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '@/api/types';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { Chips } from '@/components/chips';
import { QueryList } from '@/components/query-states';
import { Row } from '@/components/row';
import { Footer, Screen } from '@/components/screen';
import { Avatar } from '@/components/tile';
import { useClassScope, useCurrentClass } from '@/features/classes/current-class';
import { ROLE_ICONS, ROLES } from '@/features/classes/roles';

import { MemberSheet } from './member-sheet';
import { getMembersQuery, type Member } from './queries';

type Filter = Role | 'all';

const FILTERS: Filter[] = ['all', ...ROLES];

function filterMembers(members: Member[], filter: Filter): Member[] {
  return members.filter(({ role }) => filter === 'all' || role === filter);
}

function MemberRow({ member, onPress }: { member: Member; onPress: () => void }) {
  const { t } = useTranslation();
  const { id, displayName, role, childLinks } = member;
  const isSelf = useCurrentClass().membershipId === id;
  const childNames = childLinks.map(({ approved, childName }) =>
    approved ? childName : t('more.members.pendingChild', { childName }),
  );
  const tone = role === 'treasurer' ? 'success' : 'info';
  return (
    <Row
      leading={<Avatar name={displayName} />}
      title={isSelf ? t('more.members.self', { displayName }) : displayName}
      subtitle={childNames.join(', ') || (role === 'parent' && t('more.members.noChild'))}
      trailing={
        role === 'parent' ? undefined : (
          <Badge label={t(`classes.roles.${role}`)} icon={ROLE_ICONS[role]} tone={tone} />
        )
      }
      onPress={onPress}
    />
  );
}

export function MembersScreen() {
  const { t } = useTranslation();
  const query = useQuery(getMembersQuery(useClassScope()));
  const [filter, setFilter] = useState<Filter>('all');
  const [selectedMember, setSelectedMember] = useState<Member>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const members = query.data ?? [];
  const options = FILTERS.map((value) => ({
    value,
    label: `${t(`more.members.filters.${value}`)} ${filterMembers(members, value).length}`,
  }));

  function openSheet(member: Member) {
    setSelectedMember(member);
    setIsSheetOpen(true);
  }

  return (
    <Screen title={t('more.links.members')}>
      <QueryList
        query={query}
        layout="rows"
        items={filterMembers(members, filter)}
        getKey={(member) => member.id}
        renderItem={(member) => <MemberRow member={member} onPress={() => openSheet(member)} />}
        header={query.data && <Chips options={options} value={filter} onChange={setFilter} />}
        empty={{
          icon: 'people-outline',
          title: t('more.members.emptyTitle'),
          message: t('more.members.emptyMessage'),
        }}
      />
      <Footer>
        <Button
          icon="person-add-outline"
          label={t('more.members.invite')}
          onPress={() => router.push('/invitations')}
        />
      </Footer>
      {selectedMember && (
        <MemberSheet
          member={selectedMember}
          isOnlyTreasurer={
            selectedMember.role === 'treasurer' && filterMembers(members, 'treasurer').length === 1
          }
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
