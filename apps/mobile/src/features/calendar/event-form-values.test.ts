import {
  buildEventTerms,
  createEventSchema,
  getNewEventValues,
  upgradeEventDraft,
} from './event-form-values';

const TRIP = { ...getNewEventValues('2027-01-14'), title: 'Zoo' };

function listErrorPaths(values) {
  const { error } = createEventSchema((key) => key).safeParse({ ...TRIP, ...values });
  return error?.issues.map(({ path }) => path.join('.')) ?? [];
}

test.each([
  [{ end: '2027-01-14T08:59' }, 'end'],
  [{ capacity: '0' }, 'capacity'],
  [{ capacity: '2,5' }, 'capacity'],
  [{ capacity: '61' }, 'capacity'],
  [{ signupDeadline: '2027-01-14T09:01' }, 'signupDeadline'],
  [{ dueChoice: 'existing' }, 'linkedDueId'],
  [{ dueChoice: 'new' }, 'newDue.amountPerChild'],
])('a trip with %j has an error on %s', (values, expectedPath) => {
  expect(listErrorPaths(values)).toEqual([expectedPath]);
});

test('the hidden trip fields do not block a meeting', () => {
  expect(listErrorPaths({ type: 'meeting', capacity: '0', dueChoice: 'new' })).toEqual([]);
});

test('a meeting sends no trip fields and keeps its stored due', () => {
  const values = { ...TRIP, type: 'meeting', capacity: '20', dueChoice: 'new' };

  expect(buildEventTerms(values, 'stored-due')).toEqual({
    title: 'Zoo',
    start: '2027-01-14T08:00:00.000Z',
    end: '2027-01-14T10:00:00.000Z',
    place: '',
    description: '',
    linkedDueId: 'stored-due',
  });
});

test('a draft without an installment count gets one installment', () => {
  const { installmentCount, ...newDue } = TRIP.newDue;

  expect(upgradeEventDraft({ ...TRIP, newDue }).newDue.installmentCount).toBe('1');
});
