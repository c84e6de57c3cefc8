import type { TFunction } from 'i18next';

import type { Schemas } from '@/api/types';
import type { Format } from '@/i18n/use-format';
import { formatBankAccount } from '@/lib/bank-account';

type Entry = Schemas['HistoryEntry'];
type Values = Schemas['HistoryValues'];
type Field = keyof Values;
type ValueFormat = Pick<Format, 'formatAmount' | 'formatDay'>;

/** The sentence gives these, so they are listed only when they change. */
const SENTENCE_FIELDS: Field[] = ['title', 'amount'];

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
export function getPersonName(name: string | null, t: TFunction): string {
  return name || t('common.deletedUser');
}

/** Polish uses impersonal verbs and names in the nominative, so no sentence has a gender. */
export function describeEntry(entry: Entry, t: TFunction, format: ValueFormat): string {
  const { title, amount } = formatValues({ ...entry.oldValues, ...entry.newValues }, t, format);
  return t(`ledger.history.actions.${entry.action}`, {
    title,
    amount,
    childName: entry.childNames.join(', '),
    memberName: getPersonName(entry.memberName, t),
  });
}

/** Return a line for each value that the entry changed, and each that it recorded once. */
export function listEntryDetails(entry: Entry, t: TFunction, format: ValueFormat): string[] {
  const oldTexts = formatValues(entry.oldValues, t, format);
  const newTexts = formatValues(entry.newValues, t, format);
  const emptyText = t('ledger.history.emptyValue');
  return (Object.keys(newTexts) as Field[]).flatMap((field) => {
    const [oldText, newText] = [oldTexts[field], newTexts[field]];
    if (oldText === newText) return [];
    const label = t(`ledger.history.fields.${field}`);
    if (oldText !== undefined && newText !== undefined) {
      return `${label}: ${oldText || emptyText} → ${newText || emptyText}`;
    }
    const text = newText ?? oldText;
    return text && !SENTENCE_FIELDS.includes(field) ? `${label}: ${text}` : [];
  });
}
