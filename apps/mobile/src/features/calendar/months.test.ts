import { formatMonth, getMonthRange, listWeeks, shiftMonth } from './months';

test('weeks start on Monday', () => {
  expect(listWeeks('2027-01').map(([firstDay]) => firstDay)).toEqual([
    '2026-12-28',
    '2027-01-04',
    '2027-01-11',
    '2027-01-18',
    '2027-01-25',
  ]);
});

test.each([
  ['2027-02', 4],
  ['2027-05', 6],
])('%s spans %i weeks', (month, expectedWeekCount) => {
  expect(listWeeks(month)).toHaveLength(expectedWeekCount);
});

test('February of a leap year ends on the 29th', () => {
  expect(getMonthRange('2028-02')).toEqual({ firstDay: '2028-02-01', lastDay: '2028-02-29' });
});

test('the month before January is in the previous year', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

test('a Polish month title is in the nominative', () => {
  expect(formatMonth('2027-01', 'pl')).toBe('Styczeń 2027');
});
