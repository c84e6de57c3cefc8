import { randomUUID } from 'node:crypto';

import { parseWallTime } from '@/lib/wall-time';

import { callApi, getDay } from './server';

export function getInstant(dayOffset, time) {
  return parseWallTime(`${getDay(dayOffset)}T${time}`).toISOString();
}

export async function createEvent(school, { dayOffset = 10, ...fields } = {}) {
  const { id } = await callApi(school.treasurer, 'POST', `${school.path}/events`, {
    type: 'meeting',
    title: 'Winter meeting',
    start: getInstant(dayOffset, '17:30'),
    end: getInstant(dayOffset, '19:00'),
    ...fields,
  });
  return { id, path: `${school.path}/events/${id}`, location: `/event/${id}` };
}

/** A trip with an opt-in due of 100.00 in two installments. */
export async function createTrip(school, fields = {}) {
  const deadline = getDay(9);
  const installments = [60_00, 40_00].map((amount) => ({
    id: randomUUID(),
    amount,
    dueDate: deadline,
  }));
  const due = {
    id: randomUUID(),
    title: 'Zoo fee',
    amountPerChild: 100_00,
    deadline,
    installments,
  };
  const trip = await createEvent(school, { type: 'trip', title: 'Zoo', newDue: due, ...fields });
  return { ...trip, due };
}

export async function signUpChild(school, trip, child) {
  const id = randomUUID();
  const body = { registrations: [{ id, childId: child.id }] };
  await callApi(school.treasurer, 'POST', `${trip.path}/registrations`, body);
  return id;
}

export async function confirmChild(school, trip, child) {
  const id = await signUpChild(school, trip, child);
  const body = { registrationIds: [id] };
  await callApi(school.treasurer, 'POST', `${trip.path}/registrations/confirm`, body);
  return id;
}

export function getEvent(school, event) {
  return callApi(school.treasurer, 'GET', event.path);
}

export async function postAnnouncement(school, title = 'Costumes') {
  const body = { title, body: 'Bring one on Friday.' };
  const { id } = await callApi(school.treasurer, 'POST', `${school.path}/announcements`, body);
  return { path: `${school.path}/announcements/${id}`, location: `/announcement/${id}` };
}
