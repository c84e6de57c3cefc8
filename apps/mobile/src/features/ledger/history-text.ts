import type { TFunction } from 'i18next';

import type { Schemas } from '@/api/types';
import type { Format } from '@/i18n/use-format';
import { formatBankAccount } from '@/lib/bank-account';
import { formatInWarsaw, getWarsawDay } from '@/lib/dates';
import { joinDetails } from '@/lib/text';

type Entry = Schemas['HistoryEntry'];
type Values = Schemas['HistoryValues'];
type Field = keyof Values;
type ValueFormat = Pick<Format, 'formatAmount' | 'formatDay'>;

const MAX_NAMED_CHILD_COUNT = 2;
/** These name the record, so an edit lists them even when they did not change. */
const IDENTIFYING_FIELDS: Field[] = ['title'];

/** Return the text of each value that says something; the others are undefined or empty. */
function formatValues(values: Values, t: TFunction, format: ValueFormat) {
  const formatAmount = (amount?: number) =>
    amount === undefined ? undefined : format.formatAmount(amount);
  const formatSetting = (isOn?: boolean) =>
    isOn === undefined ? undefined : t(isOn ? 'ledger.history.on' : 'ledger.history.off');
  return {
    title: values.title,
    amount: formatAmount(values.amount),
    releasedAmount: formatAmount(values.releasedAmount || undefined),
    count: values.count?.toString(),
    date: values.date && format.formatDay(values.date),
    deadline: values.deadline && format.formatDay(values.deadline),
    installmentCount: values.installmentCount?.toString(),
    method: values.method && t(`payments.methods.${values.method}`),
    category: values.category && t(`expenses.categories.${values.category}`),
    receiptNumber: values.receiptNumber ?? undefined,
    role: values.role && t(`classes.roles.${values.role}`),
    school: values.school,
    label: values.label,
    schoolYear: values.schoolYear,
    startingBudget: formatAmount(values.startingBudget),
    bankAccount: values.bankAccount && formatBankAccount(values.bankAccount),
    accountHolder: values.accountHolder,
    parentsSeeExpenses: formatSetting(values.parentsSeeExpenses),
    parentsSeeAllPayments: formatSetting(values.parentsSeeAllPayments),
    teacherCanPost: formatSetting(values.teacherCanPost),
    note: values.note,
    reason: values.reason,
  } satisfies Record<Field, string | undefined>;
}

/** A deleted account has an empty name. */
function getPersonName(name: string, t: TFunction): string {
  return name || t('common.deletedUser');
}

export interface EntrySummary {
  /** Polish uses impersonal verbs, so that no action has a gender. */
  action: string;
  /** The member, children or record that the entry is about. It is empty for the class itself. */
  subject: string;
  amount: number | undefined;
}

export function summarizeEntry(entry: Entry, t: TFunction): EntrySummary {
  const { title = '', amount } = { ...entry.oldValues, ...entry.newValues };
  const memberName = entry.memberName !== null && getPersonName(entry.memberName, t);
  const count = entry.childNames.length;
  const childText =
    count > MAX_NAMED_CHILD_COUNT ? t('children.count', { count }) : entry.childNames.join(', ');
  return {
    action: t(`ledger.history.actions.${entry.action}`),
    subject: memberName || childText || title,
    amount,
  };
}

export interface EntryDetail {
  label: string;
  value: string;
}

/** Return the changed values first, as `old → new`, and then those that the entry only records. */
function listValueDetails(entry: Entry, t: TFunction, format: ValueFormat): EntryDetail[] {
  const oldTexts = formatValues(entry.oldValues, t, format);
  const newTexts = formatValues(entry.newValues, t, format);
  const emptyText = t('ledger.history.emptyValue');
  const changedDetails: EntryDetail[] = [];
  const recordedDetails: EntryDetail[] = [];
  for (const field of Object.keys(newTexts) as Field[]) {
    const [oldText, newText] = [oldTexts[field], newTexts[field]];
    const label = t(`ledger.history.fields.${field}`);
    const value = newText ?? oldText;
    if (oldText !== undefined && newText !== undefined && oldText !== newText) {
      changedDetails.push({ label, value: `${oldText || emptyText} → ${newText || emptyText}` });
    } else if (value && (oldText !== newText || IDENTIFYING_FIELDS.includes(field))) {
      recordedDetails.push({ label, value });
    }
  }
  return [...changedDetails, ...recordedDetails];
}

export function listEntryDetails(entry: Entry, t: TFunction, format: ValueFormat): EntryDetail[] {
  const { childNames, memberName, actorName, createdAt } = entry;
  const day = format.formatDay(getWarsawDay(createdAt), 'full');
  const time = formatInWarsaw(createdAt, 'HH:mm');
  const details = [
    memberName !== null && {
      label: t('ledger.history.member'),
      value: getPersonName(memberName, t),
    },
    childNames.length > 0 && {
      label: childNames.length > 1 ? t('children.title') : t('payments.child'),
      value: childNames.join(', '),
    },
    ...listValueDetails(entry, t, format),
    {
      label: t('ledger.history.actor'),
      value: joinDetails(getPersonName(actorName, t), `${day}, ${time}`),
    },
  ];
  return details.filter((detail) => detail !== false);
}
