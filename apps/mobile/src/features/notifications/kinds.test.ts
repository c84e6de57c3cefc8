import { getKindDetails } from './kinds';

const SCHOOL_CLASS = { ownChildren: [{ id: 'jan' }] };

test.each([
  ['due_created', '/due/7'],
  ['deadline_approaching', '/due/7'],
  ['payment_reminder', '/due/7'],
  ['claim_received', '/claims?claimId=7'],
  ['claim_confirmed', '/child/jan'],
  ['claim_rejected', '/child/jan'],
  ['bank_account_changed', '/class-details'],
  ['child_linked', '/child/7'],
  ['child_link_requested', '/children'],
  ['child_link_approved', '/child/7'],
  ['announcement_posted', '/announcement/7'],
  ['event_created', '/event/7'],
  ['event_changed', '/event/7'],
  ['event_cancelled', '/event/7'],
  ['sign_up_received', '/event/7'],
  ['sign_up_confirmed', '/event/7'],
  ['sign_up_declined', '/event/7'],
  ['kind_of_a_newer_server', '/'],
])('%s opens %s', (kind, expectedRoute) => {
  expect(getKindDetails(kind).getRoute('7', SCHOOL_CLASS)).toBe(expectedRoute);
});

test("a settled claim opens the dues for siblings' guardian", () => {
  const schoolClass = { ownChildren: [{ id: 'jan' }, { id: 'ola' }] };

  expect(getKindDetails('claim_confirmed').getRoute('7', schoolClass)).toBe('/dues');
});
