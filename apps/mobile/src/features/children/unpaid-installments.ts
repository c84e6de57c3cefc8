import type { TFunction } from 'i18next';

import type { Schemas } from '@/api/types';
import { nameInstallment } from '@/features/dues/labels';
import type { Format } from '@/i18n/use-format';
import { sumAmounts } from '@/lib/money';
import { joinDetails } from '@/lib/text';

export type UnpaidInstallment = Schemas['InstallmentLabel'] & { remainingAmount: number };

/** Return the installments that credit can cover or a waiver can drop, oldest first. */
export function listUnpaidInstallments(account: Schemas['ChildAccount']): UnpaidInstallment[] {
  return account.dues
    .flatMap((due) =>
      due.installments
        .filter((line) => line.remainingAmount > 0 && !line.claimId)
        .map(({ installmentId, index, dueDate, remainingAmount }) => ({
          id: installmentId,
          index,
          dueDate,
          remainingAmount,
          dueId: due.id,
          dueNumber: due.number,
          dueTitle: due.title,
          dueStatus: due.dueStatus,
          installmentCount: due.installments.length,
        })),
    )
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate));
}

/** Return the unpaid installments of open dues. */
export function listOpenInstallments(account: Schemas['ChildAccount']): UnpaidInstallment[] {
  return listUnpaidInstallments(account).filter(({ dueStatus }) => dueStatus === 'open');
}

export function sumSelected(installments: UnpaidInstallment[], selectedIds: string[]): number {
  const selectedInstallments = installments.filter(({ id }) => selectedIds.includes(id));
  return sumAmounts(selectedInstallments.map(({ remainingAmount }) => remainingAmount));
}

export function toInstallmentOption(installment: UnpaidInstallment, t: TFunction, format: Format) {
  return {
    value: installment.id,
    label: nameInstallment(installment, t),
    description: joinDetails(
      t('dues.remaining', { amount: format.formatAmount(installment.remainingAmount) }),
      installment.dueStatus === 'closed'
        ? t('dues.closed')
        : t('dues.until', { day: format.formatDay(installment.dueDate, 'short') }),
    ),
  };
}
