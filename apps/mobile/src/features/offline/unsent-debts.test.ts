import { applyUnsentRecords } from './unsent-debts';

const CHILDREN = [
  { id: 'jan', active: true },
  { id: 'ola', active: true },
  { id: 'former', active: false },
];
const DUE = {
  id: 'trip',
  title: 'Trip',
  mode: 'all',
  installments: [
    { id: 'first', amount: 60_00, dueDate: '2027-02-01' },
    { id: 'second', amount: 40_00, dueDate: '2027-03-01' },
  ],
};

function listDebts(dues, payments = [], debts = []) {
  return applyUnsentRecords({ children: CHILDREN, debts }, dues, payments).debts.map(
    ({ childId, installment, remainingAmount }) =>
      `${childId} ${installment.id} ${remainingAmount}`,
  );
}

test('an unsent due bills every active child', () => {
  expect(listDebts([DUE])).toEqual([
    'jan first 6000',
    'ola first 6000',
    'jan second 4000',
    'ola second 4000',
  ]);
});

test('an unsent payment covers the oldest installment first', () => {
  const due = { ...DUE, mode: 'optIn', childIds: ['ola'] };
  const payment = { childId: 'ola', installmentIds: ['second', 'first'], amount: 70_00 };

  expect(listDebts([due], [payment])).toEqual(['ola second 3000']);
});

test('an unsent due that the server already lists is not added twice', () => {
  const installment = { id: 'first', dueId: 'trip', dueDate: '2027-02-01' };

  expect(listDebts([DUE], [], [{ childId: 'jan', installment, remainingAmount: 60_00 }])).toEqual([
    'jan first 6000',
  ]);
});
