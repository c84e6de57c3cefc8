import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { unwrapResponse } from '@/api/client';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/button';
import { RowGroup } from '@/components/card';
import { Notice } from '@/components/notice';
import { QueryView } from '@/components/query-states';
import { Row } from '@/components/row';
import { Footer, Screen } from '@/components/screen';
import { IconTile } from '@/components/tile';
import { useToast } from '@/components/toast';
import { useEndSession } from '@/features/auth/use-session';
import { CurrentClassContext } from '@/features/classes/current-class';
import { getClassesQuery } from '@/features/classes/queries';
import { useAction, useConfirm } from '@/lib/use-action';
import { useServices } from '@/services/provider';

import { DeletionBlockerCard } from './deletion-blocker-card';
import { getDeletionBlockersQuery } from './queries';

function DeletionBlockers({ blockers }: { blockers: Schemas['DeletionBlocker'][] }) {
  const { t } = useTranslation();
  const classes = useQuery(getClassesQuery(useServices().api)).data ?? [];
  return (
    <>
      <Notice
        tone="warning"
        message={t('more.deleteAccount.blocked', { count: blockers.length })}
      />
      {classes.map((schoolClass) => {
        const blocker = blockers.find(({ classId }) => classId === schoolClass.id);
        if (!blocker) return null;
        return (
          <CurrentClassContext key={schoolClass.id} value={schoolClass}>
            <DeletionBlockerCard blocker={blocker} />
          </CurrentClassContext>
        );
      })}
    </>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { api } = useServices();
  const query = useQuery(getDeletionBlockersQuery(api));
  const { isBusy, runAction } = useAction();
  const confirm = useConfirm();
  const endSession = useEndSession();
  const showToast = useToast();

  async function deleteAccount() {
    const isConfirmed = await confirm({
      title: t('more.deleteAccount.confirmTitle'),
      message: t('more.deleteAccount.confirmMessage'),
      confirmLabel: t('more.deleteAccount.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await unwrapResponse(api.DELETE('/me'));
    await endSession();
    showToast(t('more.deleteAccount.done'));
  }

  return (
    <Screen title={t('more.deleteAccount.title')}>
      <QueryView query={query}>
        {(blockers) => (
          <>
            {blockers.length > 0 && <DeletionBlockers blockers={blockers} />}
            <RowGroup>
              <Row
                leading={<IconTile icon="trash-outline" tone="danger" />}
                title={t('more.deleteAccount.erased')}
                subtitle={t('more.deleteAccount.erasedHint')}
              />
              <Row
                leading={<IconTile icon="archive-outline" tone="neutral" />}
                title={t('more.deleteAccount.kept')}
                subtitle={t('more.deleteAccount.keptHint')}
              />
            </RowGroup>
          </>
        )}
      </QueryView>
      <Footer>
        <Button
          variant="danger"
          label={t('more.deleteAccount.submit')}
          isBusy={isBusy}
          isDisabled={query.data?.length !== 0}
          onPress={() => runAction(deleteAccount)}
        />
      </Footer>
    </Screen>
  );
}
