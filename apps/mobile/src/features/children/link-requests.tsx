import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { RowContent } from '@/components/row';
import { EqualColumns } from '@/components/stack';
import { IconTile } from '@/components/tile';
import { useAction } from '@/lib/use-action';

import type { Child } from './queries';

function LinkRequestCard({ child, link }: { child: Child; link: Schemas['ChildLink'] }) {
  const { t } = useTranslation();
  const write = useWrite();
  const { isBusy, runAction } = useAction();
  const ids = { linkId: link.id };
  const approveLink = () =>
    write('post', '/classes/{classId}/child-links/{linkId}/approve', { ids });
  const declineLink = () => write('delete', '/classes/{classId}/child-links/{linkId}', { ids });
  return (
    <Card>
      <RowContent
        leading={<IconTile icon="person-add-outline" tone="info" />}
        title={link.displayName}
        subtitle={t('children.links.request', { childName: child.name })}
      />
      <EqualColumns>
        <Button
          variant="outline"
          label={t('children.links.decline')}
          isDisabled={isBusy}
          onPress={() => runAction(declineLink)}
        />
        <Button
          variant="tonal"
          label={t('children.links.approve')}
          isDisabled={isBusy}
          onPress={() => runAction(approveLink, t('children.links.approved'))}
        />
      </EqualColumns>
    </Card>
  );
}

export function LinkRequests({ classChildren }: { classChildren: Child[] }) {
  return classChildren.flatMap((child) =>
    child.links
      .filter((link) => !link.approved)
      .map((link) => <LinkRequestCard key={link.id} child={child} link={link} />),
  );
}
