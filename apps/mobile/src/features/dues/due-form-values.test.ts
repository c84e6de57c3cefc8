import { getClonedDueValues, spreadDueDates } from './due-form-values';

afterEach(() => jest.useRealTimers());

test("a clone's title is cut so that its suffix fits in 60 characters", () => {
  const due = { title: 'x'.repeat(60), amountPerChild: 100, installments: [] };

  const { title } = getClonedDueValues(due, ' (copy)', { formatAmountInput: String });

  expect(title).toBe(`${'x'.repeat(53)} (copy)`);
});

test('installment dates are spread evenly up to the deadline', () => {
  jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') });

  expect(spreadDueDates('2027-02-09', 3)).toEqual(['2027-01-20', '2027-01-30', '2027-02-09']);
});
