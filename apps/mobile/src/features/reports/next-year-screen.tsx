import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Schemas } from '@/api/types';
import { useWrite } from '@/api/use-write';
import { RowGroup, SummaryCard } from '@/components/card';
import { ChecklistField } from '@/components/form/choice-field';
import { Form } from '@/components/form/form';
import { TextField } from '@/components/form/text-field';
import { useAppForm } from '@/components/form/use-app-form';
import { Notice } from '@/components/notice';
import { QueryGate } from '@/components/query-states';
import { CheckRow, Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { StaleDataNotice } from '@/components/stale-data-notice';
import { SummaryFigure } from '@/components/summary-figure';
import { Caption } from '@/components/text';
import { IconTile } from '@/components/tile';
import { useToast } from '@/components/toast';
import { useClassScope, useCurrentClass } from '@/features/classes/current-class';
import { type Debt, filterUnclaimed, sumDebts, useClassDebts } from '@/features/payments/debts';
import { useFormat } from '@/i18n/use-format';
import { toggleItem } from '@/lib/collections';
import { getCurrentSchoolYear } from '@/lib/dates';
import { useNewId } from '@/lib/ids';
import { goBack } from '@/lib/navigation';
import { createTextSchema } from '@/lib/schemas';
import { joinDetails } from '@/lib/text';
import { useConfirm } from '@/lib/use-action';

import { getNextYearQuery } from './queries';

const LABEL_MAX_LENGTH = 20;

interface NextYearFormProps {
  preview: Schemas['NextYearPreview'];
  debts: Debt[];
  notice: ReactNode;
}

function NextYearForm({ preview, debts, notice }: NextYearFormProps) {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const write = useWrite();
  const confirm = useConfirm();
  const showToast = useToast();
  const id = useNewId();
  const { schoolYear, children, openDues } = preview;
  const endingYear = useCurrentClass().schoolYear;
  const isEarly = schoolYear > getCurrentSchoolYear();

  const listWaivableDebts = (childId: string) =>
    filterUnclaimed(debts, childId).filter((debt) => debt.installment.dueStatus === 'open');

  const form = useAppForm({
    schema: z.object({
      label: createTextSchema(t, LABEL_MAX_LENGTH),
      // Leaving children are listed, so that a child added meanwhile stays.
      leavingChildIds: z.array(z.string()),
      waivedChildIds: z.array(z.string()),
      closedDueIds: z.array(z.string()),
    }),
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
          ? listWaivableDebts(childId).map((debt) => debt.installment.id)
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
  const leavingChildIds = useWatch({ control, name: 'leavingChildIds' });

  async function confirmAndSubmit() {
    if (!(await form.trigger(undefined, { shouldFocus: true }))) return;
    const { label, closedDueIds } = form.getValues();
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

  const waiverOptions = children.flatMap(({ id: value, name }) => {
    const amount = sumDebts(listWaivableDebts(value));
    if (amount === 0 || !leavingChildIds.includes(value)) return [];
    const description = t('reports.nextYear.waiveAmount', { amount: formatAmount(amount) });
    return { value, label: name, description };
  });
  const dueOptions = openDues.map(({ id: value, title, unpaidCount, remainingAmount }) => ({
    value,
    label: title,
    description:
      remainingAmount > 0
        ? t('reports.nextYear.unpaid', {
            count: unpaidCount,
            amount: formatAmount(remainingAmount),
          })
        : t('reports.nextYear.collected'),
  }));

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
      <TextField control={control} name="label" label={t('reports.nextYear.label')} />
      {dueOptions.length > 0 && (
        <>
          <ChecklistField
            control={control}
            name="closedDueIds"
            label={t('reports.nextYear.closedDues')}
            options={dueOptions}
          />
          <Caption>{t('reports.nextYear.closedDuesHint')}</Caption>
        </>
      )}
      {children.length > 0 && (
        <Section title={t('reports.nextYear.stayingChildren')}>
          <RowGroup>
            {children.map(({ id: childId, name, owedAmount, credit }) => (
              <CheckRow
                key={childId}
                title={name}
                subtitle={joinDetails(
                  owedAmount > 0 && t('dues.remaining', { amount: formatAmount(owedAmount) }),
                  credit > 0 && t('reports.credit', { amount: formatAmount(credit) }),
                )}
                isChecked={!leavingChildIds.includes(childId)}
                onToggle={() =>
                  form.setValue('leavingChildIds', toggleItem(leavingChildIds, childId), {
                    shouldDirty: true,
                  })
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {waiverOptions.length > 0 && (
        <>
          <ChecklistField
            control={control}
            name="waivedChildIds"
            label={t('reports.nextYear.waivers')}
            options={waiverOptions}
          />
          <Caption>{t('reports.nextYear.waiversHint')}</Caption>
        </>
      )}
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
