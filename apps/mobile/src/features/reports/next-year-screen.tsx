import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { RowGroup, SummaryCard } from '@/components/card';
import { Form } from '@/components/form/form';
import { TextField } from '@/components/form/text-field';
import { useAppForm } from '@/components/form/use-app-form';
import { Notice } from '@/components/notice';
import { QueryGate } from '@/components/query-states';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { StaleDataNotice } from '@/components/stale-data-notice';
import { SummaryFigure } from '@/components/summary-figure';
import { IconTile } from '@/components/tile';
import { useToast } from '@/components/toast';
import { useClassScope, useCurrentClass } from '@/features/classes/current-class';
import { type Debt, useClassDebts } from '@/features/payments/debts';
import { getCurrentSchoolYear } from '@/lib/dates';
import { useNewId } from '@/lib/ids';
import { goBack } from '@/lib/navigation';
import { useConfirm } from '@/lib/use-action';

import { ClosedDuesField, LeavingChildrenFields } from './next-year-fields';
import { createNextYearSchema, listWaivableDebts } from './next-year-values';
import { getNextYearQuery } from './queries';

interface NextYearFormProps {
  preview: Schemas['NextYearPreview'];
  debts: Debt[];
  notice: ReactNode;
}

function NextYearForm({ preview, debts, notice }: NextYearFormProps) {
  const { t } = useTranslation();
  const write = useWrite();
  const confirm = useConfirm();
  const showToast = useToast();
  const id = useNewId();
  const { schoolYear, children, openDues } = preview;
  const endingYear = useCurrentClass().schoolYear;
  const isEarly = schoolYear > getCurrentSchoolYear();

  const form = useAppForm({
    schema: createNextYearSchema(t),
    defaultValues: {
      label: preview.suggestedLabel,
      leavingChildIds: [],
      waivedChildIds: [],
      closedDueIds: openDues.filter((due) => due.isClosingSuggested).map((due) => due.id),
    },
    async save({ label, leavingChildIds, waivedChildIds, closedDueIds }) {
      const leavingChildren = leavingChildIds.map((childId) => ({
        childId,
        waivedInstallmentIds: waivedChildIds.includes(childId)
          ? listWaivableDebts(debts, childId).map((debt) => debt.installment.id)
          : [],
      }));
      await write('post', '/classes/{classId}/school-years/next', {
        body: { version: preview.version, label, leavingChildren, closedDueIds },
        idempotencyKey: id,
      });
      showToast(t('reports.nextYear.started', { schoolYear }));
    },
    onSaved: goBack,
  });
  const { control } = form;

  async function confirmAndSubmit() {
    if (!(await form.trigger(undefined, { shouldFocus: true }))) return;
    const { label, closedDueIds, leavingChildIds } = form.getValues();
    const isConfirmed = await confirm({
      title: t('reports.nextYear.confirmTitle', { schoolYear }),
      message: t('reports.nextYear.confirmMessage', {
        label,
        leavingCount: leavingChildIds.length,
        closedCount: closedDueIds.length,
      }),
      confirmLabel: t('reports.nextYear.confirm'),
    });
    if (isConfirmed) await form.submit();
  }

  return (
    <Form
      form={{ ...form, submit: confirmAndSubmit }}
      submitLabel={t('reports.nextYear.submit', { schoolYear })}
    >
      {notice}
      <SummaryCard>
        <SummaryFigure
          label={t('reports.nextYear.balance', { schoolYear })}
          amount={preview.balance}
          caption={t('reports.nextYear.intro')}
        />
      </SummaryCard>
      {isEarly && (
        <Notice
          tone="warning"
          message={t('reports.nextYear.tooEarly', { schoolYear: endingYear })}
        />
      )}
      <RowGroup>
        <Row
          leading={<IconTile icon="flag-outline" tone="neutral" />}
          title={t('reports.nextYear.ending')}
          subtitle={t('reports.nextYear.endingHint')}
          onPress={() => router.push('/school-year/settlement')}
        />
      </RowGroup>
      <TextField
        control={control}
        name="label"
        label={t('reports.nextYear.label')}
        returnKeyType="done"
      />
      <ClosedDuesField control={control} openDues={openDues} />
      <LeavingChildrenFields control={control} classChildren={children} debts={debts} />
    </Form>
  );
}

export function NextYearScreen() {
  const { t } = useTranslation();
  const previewQuery = useQuery(getNextYearQuery(useClassScope()));
  const debtsQuery = useClassDebts();
  return (
    <Screen title={t('reports.nextYear.title')}>
      <QueryGate query={previewQuery}>
        {(preview) => (
          <QueryGate query={debtsQuery}>
            {({ debts }) => (
              <NextYearForm
                preview={preview}
                debts={debts}
                notice={<StaleDataNotice query={previewQuery} />}
              />
            )}
          </QueryGate>
        )}
      </QueryGate>
    </Screen>
  );
}
