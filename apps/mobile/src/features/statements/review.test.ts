import { subtractShares, suggestInstallmentIds } from './allocation';
import {
  buildBooking,
  createReviewItem,
  createReviewItems,
  filterSelected,
  getErrorsByFingerprint,
  sumBalanceIncrease,
} from './review';

const SHARE = { childId: 'jan', installments: [{ id: 'first' }], amount: 60_00, paymentId: 'p1' };

function buildTransfer(fingerprint, proposal = {}) {
  return {
    fingerprint,
    date: '2027-01-04',
    amount: 60_00,
    senderName: 'EWA LIS',
    title: 'private text',
    proposal: { confidence: 'exact', kind: 'payment', shares: [SHARE], record: null, ...proposal },
  };
}

function buildDebt(id, remainingAmount, childId = 'jan') {
  return { childId, remainingAmount, installment: { id, dueStatus: 'open' } };
}

test('only exact proposals are preselected', () => {
  const items = createReviewItems([
    buildTransfer('a', { confidence: 'unmatched', kind: null }),
    buildTransfer('b'),
    buildTransfer('c', { confidence: 'suggested' }),
  ]);

  expect(filterSelected(items).map((item) => item.transfer.fingerprint)).toEqual(['b']);
});

test('a booking leaves out the title of the transfer', () => {
  expect(buildBooking(createReviewItem(buildTransfer('a')))).toEqual({
    fingerprint: 'a',
    date: '2027-01-04',
    amount: 60_00,
    senderName: 'EWA LIS',
    kind: 'payment',
    payments: [{ childId: 'jan', installmentIds: ['first'], amount: 60_00 }],
  });
});

test('a claim is booked with the amounts of the transfer', () => {
  const item = createReviewItem(buildTransfer('a', { kind: 'claim', record: { claimId: 'c1' } }));

  expect(buildBooking(item)).toMatchObject({
    claimId: 'c1',
    corrections: [{ paymentId: 'p1', amount: 60_00 }],
  });
});

test('a linked transfer adds no money', () => {
  const items = createReviewItems([buildTransfer('a'), buildTransfer('b', { kind: 'link' })]);

  expect(sumBalanceIncrease(items)).toBe(60_00);
});

test('an error belongs to the transfer at its index in the request', () => {
  const items = createReviewItems([buildTransfer('a'), buildTransfer('b')]);

  const errors = getErrorsByFingerprint(items, {
    transfers: 'Too many',
    'transfers.1.payments.0.installmentIds': 'Claimed',
  });

  expect([...errors]).toEqual([['b', 'Claimed']]);
});

test('a share reduces only the debts of its own child and installments', () => {
  const debts = [buildDebt('first', 60_00), buildDebt('first', 60_00, 'ola'), buildDebt('next', 5)];

  expect(subtractShares(debts, [SHARE])).toEqual([debts[1], debts[2]]);
});

test.each([
  [35_00, ['second']],
  [20_00, ['first']],
  [95_00, ['first', 'second']],
])('an amount of %i suggests the installments %j', (amount, expectedIds) => {
  const debts = [buildDebt('first', 60_00), buildDebt('second', 35_00), buildDebt('third', 10_00)];

  expect(suggestInstallmentIds(debts, amount)).toEqual(expectedIds);
});
