import { formatDay, getCurrentSchoolYear, getToday, getWarsawDay } from './dates';

afterEach(() => jest.useRealTimers());

test('the tests run on a phone in Chicago', () => {
  expect(new Date('2026-10-01T00:00:00Z').getDate()).toBe(30);
});

test('a deadline of 1 October shows as 1 October west of Warsaw', () => {
  expect(formatDay('2026-10-01', 'full', 'en')).toBe('1 October 2026');
});

test('a Polish month follows its day in the genitive', () => {
  expect(formatDay('2027-01-15', 'full', 'pl')).toBe('15 stycznia 2027');
});

test('a distant day shows its year', () => {
  jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') });

  expect(formatDay('2026-01-15', 'short', 'en')).toBe('15 Jan 2026');
});

test('today changes at midnight in Warsaw', () => {
  jest.useFakeTimers({ now: new Date('2026-12-31T23:30:00Z') });

  expect(getToday()).toBe('2027-01-01');
});

test.each([
  ['2027-06-30', '2026/27'],
  ['2027-07-01', '2027/28'],
])('a class created on %s is for %s', (day, expectedYear) => {
  jest.useFakeTimers({ now: new Date(`${day}T12:00:00Z`) });

  expect(getCurrentSchoolYear()).toBe(expectedYear);
});

test('the last second of a summer day and the next one fall on different days', () => {
  const instants = ['2026-07-01T21:59:59Z', '2026-07-01T22:00:00Z'];

  expect(instants.map(getWarsawDay)).toEqual(['2026-07-01', '2026-07-02']);
});
