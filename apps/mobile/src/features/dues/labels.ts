import type { TFunction } from 'i18next';

import type { Schemas } from '@/api/types';
import type { Format } from '@/i18n/use-format';
import { groupBy, listUnique } from '@/lib/collections';
import { joinDetails } from '@/lib/text';

type NamedInstallment = Pick<
  Schemas['InstallmentLabel'],
  'dueTitle' | 'index' | 'installmentCount'
>;

/** Return "Installment 2 of 3", or nothing for a due that is paid at once. */
export function describeInstallment(
  { index, installmentCount }: { index: number; installmentCount: number },
  t: TFunction,
): string {
  return installmentCount > 1 ? t('dues.installmentOf', { index, installmentCount }) : '';
}

/** Return "Trip · Installment 2 of 3". */
export function nameInstallment(installment: NamedInstallment, t: TFunction): string {
  return joinDetails(installment.dueTitle, describeInstallment(installment, t));
}

export function joinDueTitles(installments: NamedInstallment[]): string {
  return listUnique(installments.map(({ dueTitle }) => dueTitle)).join(', ');
}

/** Return "Trip (2 installments), Camp · Installment 2 of 3, Theatre". */
export function summarizeInstallments(installments: NamedInstallment[], t: TFunction): string {
  return groupBy(installments, ({ dueTitle }) => dueTitle)
    .map(([dueTitle, [firstInstallment, ...otherInstallments]]) =>
      firstInstallment && otherInstallments.length === 0
        ? nameInstallment(firstInstallment, t)
        : `${dueTitle} (${t('dues.installmentCount', { count: otherInstallments.length + 1 })})`,
    )
    .join(', ');
}

export function describeTerms(
  due: Pick<Schemas['DueSummary'], 'mode' | 'installmentCount' | 'deadline'>,
  t: TFunction,
  { formatDay }: Format,
): string {
  return joinDetails(
    due.mode === 'optIn' && t('dues.optIn'),
    due.installmentCount > 1 && t('dues.installmentCount', { count: due.installmentCount }),
    t('dues.until', { day: formatDay(due.deadline) }),
  );
}
