import { parseWallTime, shiftWallTime, toWallTime } from './wall-time';

test.each([
  ['2027-01-14T17:30', '2027-01-14T16:30:00.000Z'],
  ['2027-06-14T17:30', '2027-06-14T15:30:00.000Z'],
  ['2027-01-15T00:30', '2027-01-14T23:30:00.000Z'],
])('%s in Warsaw is the instant %s', (wallTime, instant) => {
  expect(parseWallTime(wallTime).toISOString()).toBe(instant);
  expect(toWallTime(instant)).toBe(wallTime);
});

test('shiftWallTime keeps the clock time across a daylight-saving change', () => {
  const end = shiftWallTime('2027-03-22T16:00', '2027-03-20T08:00', '2027-03-27T08:00');

  expect(end).toBe('2027-03-29T16:00');
});
