import { createI18n } from '@/i18n';
import { formatAmount } from '@/lib/money';

import { describeEntry, listEntryDetails } from './history-text';

const t = createI18n().getFixedT('en');
const format = {
  formatAmount: (amount) => formatAmount(amount, 'en').replace('\u00a0', ' '),
  formatDay: String,
};

function buildEntry(fields) {
  return { childNames: [], memberName: null, oldValues: {}, newValues: {}, ...fields };
}

test('an edit lists only the values that changed', () => {
  const entry = buildEntry({
    action: 'due_updated',
    oldValues: { title: 'Trip', amount: 120_00, deadline: '2027-01-15' },
    newValues: { title: 'Trip', amount: 0, deadline: '2027-01-15' },
  });

  expect(listEntryDetails(entry, t, format)).toEqual(['Amount: 120.00 PLN → 0.00 PLN']);
});

test('a new record lists the values that its sentence leaves out', () => {
  const entry = buildEntry({
    action: 'payment_recorded',
    newValues: { amount: 60_00, date: '2027-01-08', method: 'cash', reason: '' },
  });

  expect(listEntryDetails(entry, t, format)).toEqual(['Date: 2027-01-08', 'Method: Cash']);
});

test('a setting that was switched on shows both states', () => {
  const entry = buildEntry({
    action: 'class_updated',
    oldValues: { parentsSeeExpenses: false },
    newValues: { parentsSeeExpenses: true },
  });

  expect(listEntryDetails(entry, t, format)).toEqual(['Parents see expenses: no → yes']);
});

test('a first note is shown as a change from none', () => {
  const entry = buildEntry({
    action: 'payment_note_changed',
    oldValues: { note: '' },
    newValues: { note: 'From grandma', amount: 60_00 },
  });

  expect(listEntryDetails(entry, t, format)).toEqual(['Note: none → From grandma']);
});

test('a deleted due is named from its old values', () => {
  const entry = buildEntry({ action: 'due_deleted', oldValues: { title: 'Trip', amount: 60_00 } });

  expect(describeEntry(entry, t, format)).toBe('Deleted the due “Trip” of 60.00 PLN per child');
});

test('a member without a name is a deleted account', () => {
  const entry = buildEntry({ action: 'member_joined', memberName: '' });

  expect(describeEntry(entry, t, format)).toBe('Deleted account joined the class');
});
