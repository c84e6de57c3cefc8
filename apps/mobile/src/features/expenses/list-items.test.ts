import { buildListItems } from './list-items';

const createRecord = (id, date) => ({ id, body: { date } });

test('an unsent expense leads its own month', () => {
  const expenses = [
    { id: 'january', date: '2027-01-07' },
    { id: 'december', date: '2026-12-20' },
  ];

  const items = buildListItems(expenses, [createRecord('unsent', '2026-12-01')], 'en');

  expect(items).toMatchObject([
    { item: { id: 'january' }, groupLabel: 'January 2027', isFirst: true, isLast: true },
    { item: { id: 'unsent' }, groupLabel: 'December 2026', isFirst: true, isLast: false },
    { item: { id: 'december' }, groupLabel: 'December 2026', isFirst: false, isLast: true },
  ]);
});

test('an unsent expense that the server already has is listed once', () => {
  const items = buildListItems(
    [{ id: 'a', date: '2027-01-07' }],
    [createRecord('a', '2027-01-07')],
    'en',
  );

  expect(items).toHaveLength(1);
});
