import { createI18n } from '@/i18n';
import { formatAmount } from '@/lib/money';

import { listEntryDetails, summarizeEntry } from './history-text';

const t = createI18n().getFixedT('en');
const format = {
  formatAmount: (amount) => formatAmount(amount, 'en').replace('\u00a0', ' '),
  formatDay: String,
};

function buildEntry(fields) {
  const defaults = { createdAt: '2027-01-08T13:05:00Z', actorName: 'Anna Nowak' };
  return { ...defaults, childNames: [], memberName: null, oldValues: {}, newValues: {}, ...fields };
}

/** Return the details as text, without the last one, which names the actor. */
function listDetailLines(entry) {
  const details = listEntryDetails(entry, t, format).slice(0, -1);
  return details.map(({ label, value }) => `${label}: ${value}`);
}

test('an edit lists the changed values, then the title of its record', () => {
  const entry = buildEntry({
    action: 'due_updated',
    oldValues: { title: 'Trip', amount: 120_00, deadline: '2027-01-15' },
    newValues: { title: 'Trip', amount: 0, deadline: '2027-01-15' },
  });

  expect(listDetailLines(entry)).toEqual(['Amount: 120.00 PLN → 0.00 PLN', 'Title: Trip']);
});

test('a new record lists its child and its non-empty values', () => {
  const entry = buildEntry({
    action: 'payment_recorded',
    childNames: ['Ola Lis'],
    newValues: { amount: 60_00, method: 'cash', reason: '' },
  });

  expect(listDetailLines(entry)).toEqual(['Child: Ola Lis', 'Amount: 60.00 PLN', 'Method: Cash']);
});

test('a setting that was switched on shows both states', () => {
  const entry = buildEntry({
    action: 'class_updated',
    oldValues: { parentsSeeExpenses: false },
    newValues: { parentsSeeExpenses: true },
  });

  expect(listDetailLines(entry)).toEqual(['Parents see expenses: no → yes']);
});

test('a first note is shown as a change from none', () => {
  const entry = buildEntry({
    action: 'payment_note_changed',
    oldValues: { note: '' },
    newValues: { note: 'From grandma' },
  });

  expect(listDetailLines(entry)).toEqual(['Note: none → From grandma']);
});

test('the last detail names the actor and the time in Warsaw', () => {
  const details = listEntryDetails(buildEntry({ action: 'class_created' }), t, format);

  expect(details).toEqual([{ label: 'Who and when', value: 'Anna Nowak · 2027-01-08, 14:05' }]);
});

test('a deleted due is summarized from its old values', () => {
  const entry = buildEntry({ action: 'due_deleted', oldValues: { title: 'Trip', amount: 60_00 } });

  expect(summarizeEntry(entry, t)).toEqual({
    action: 'Due deleted',
    subject: 'Trip',
    amount: 60_00,
  });
});

test('more than two children are summarized by their count', () => {
  const entry = buildEntry({ action: 'participant_added', childNames: ['Jan', 'Ola', 'Zofia'] });

  expect(summarizeEntry(entry, t).subject).toBe('3 children');
});

test('a member without a name is a deleted account', () => {
  const entry = buildEntry({ action: 'member_joined', memberName: '' });

  expect(summarizeEntry(entry, t).subject).toBe('Deleted account');
});
