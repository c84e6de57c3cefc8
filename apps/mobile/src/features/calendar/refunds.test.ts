import { assignRefund } from './refunds';

const REFUNDS = [
  { childId: 'jan', paidAmount: 100_00, refundAmount: 90_00 },
  { childId: 'ola', paidAmount: 40_00, refundAmount: 30_00 },
];

const listAmounts = (refunds) => refunds.map(({ refundAmount }) => refundAmount);

test('a refund for one child leaves the others unchanged', () => {
  expect(listAmounts(assignRefund(REFUNDS, 70_00, 'jan'))).toEqual([70_00, 30_00]);
});

test('a refund for all is capped at what each child paid', () => {
  expect(listAmounts(assignRefund(REFUNDS, 70_00))).toEqual([70_00, 40_00]);
});
