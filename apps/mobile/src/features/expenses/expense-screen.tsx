import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { Button } from '@/components/button';
import { Card, RowGroup } from '@/components/card';
import { DetailRow } from '@/components/detail-row';
import { ReasonSheet } from '@/components/form/reason-sheet';
import { QueryView } from '@/components/query-states';
import { Row, RowContent } from '@/components/row';
import { Footer, Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { EqualColumns, Inline } from '@/components/stack';
import { Caption } from '@/components/text';
import { IconTile } from '@/components/tile';
import { useToast } from '@/components/toast';
import { useClassScope, useIsTreasurer } from '@/features/classes/current-class';
import { AttachmentList } from '@/features/files/attachment-list';
import { useFormat } from '@/i18n/use-format';

import { CATEGORY_TILES } from './categories';
import { ExpenseAmount, VoidedBadge } from './expense-row';
import { getExpenseQuery } from './queries';

type Expense = Schemas['ExpenseDetail'];

function ExpenseDetails({ expense }: { expense: Expense }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { event } = expense;
  return (
    <>
      <Card>
        <RowContent
          leading={<IconTile {...CATEGORY_TILES[expense.category]} />}
          title={expense.title}
          subtitle={t(`expenses.categories.${expense.category}`)}
        />
        <Inline wrap justify="space-between">
          <ExpenseAmount expense={expense} variant="title" />
          {expense.voided && <VoidedBadge />}
        </Inline>
      </Card>
      <RowGroup>
        {expense.voided && (
          <DetailRow label={t('expenses.voidReason')} value={expense.voidReason} />
        )}
        <DetailRow label={t('expenses.date')} value={formatDay(expense.date, 'full')} />
        {!!expense.note && <DetailRow label={t('expenses.note')} value={expense.note} />}
        <DetailRow
          label={t('expenses.recordedBy')}
          value={expense.createdByName || t('common.deletedUser')}
        />
        {event && (
          <Row
            leading={<IconTile icon="calendar-outline" tone="info" />}
            title={event.title}
            subtitle={t('expenses.linkedEvent')}
            onPress={() =>
              router.push({ pathname: '/event/[eventId]', params: { eventId: event.id } })
            }
          />
        )}
      </RowGroup>
      <Section title={t('files.attachments')}>
        <AttachmentList attachments={expense.attachments} />
        {expense.attachments.length === 0 && <Caption>{t('expenses.noAttachments')}</Caption>}
      </Section>
    </>
  );
}

function VoidExpenseSheet({ expense, onClose }: { expense: Expense; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const write = useWrite();
  const showToast = useToast();

  async function voidExpense(reason: string) {
    await write('post', '/classes/{classId}/expenses/{expenseId}/void', {
      ids: { expenseId: expense.id },
      body: { reason },
    });
    showToast(t('expenses.void.done'));
  }

  return (
    <ReasonSheet
      title={t('expenses.void.title')}
      message={t('expenses.void.message', { amount: formatAmount(expense.amount) })}
      placeholder={t('expenses.void.placeholder')}
      submitLabel={t('expenses.void.action')}
      save={voidExpense}
      onClose={onClose}
    />
  );
}

export function ExpenseScreen() {
  const { t } = useTranslation();
  const { expenseId } = useLocalSearchParams<{ expenseId: string }>();
  const query = useQuery(getExpenseQuery(useClassScope(), expenseId));
  const isTreasurer = useIsTreasurer();
  const [isVoiding, setIsVoiding] = useState(false);
  const expense = query.data;

  return (
    <Screen title={t('expenses.detailTitle')}>
      <QueryView query={query}>{(data) => <ExpenseDetails expense={data} />}</QueryView>
      {isTreasurer && expense && !expense.voided && (
        <Footer>
          <EqualColumns>
            <Button
              label={t('expenses.void.action')}
              variant="danger"
              onPress={() => setIsVoiding(true)}
            />
            <Button
              label={t('common.edit')}
              icon="create-outline"
              onPress={() =>
                router.push({ pathname: '/expense/[expenseId]/edit', params: { expenseId } })
              }
            />
          </EqualColumns>
        </Footer>
      )}
      {isVoiding && expense && (
        <VoidExpenseSheet expense={expense} onClose={() => setIsVoiding(false)} />
      )}
    </Screen>
  );
}
