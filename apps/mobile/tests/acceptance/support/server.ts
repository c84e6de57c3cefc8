/** Arranges each test's own users and class through the real API. */
import { randomUUID } from 'node:crypto';

import { addDaysToDay, getToday } from '@/lib/dates';

export const API_URL = process.env.TEST_API_URL;
export const BANK_ACCOUNT = '61109010140000071219812874';

export async function callApi(user, method, path, body = undefined) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      'Accept-Language': 'en',
      ...(user && { Authorization: `Bearer ${user.token}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}

/** Move the server's clock to the ISO time `now`, or back to real time with null. */
export function setServerClock(now) {
  return callApi(null, 'POST', '/dev/clock', { now });
}

export function getDay(offset) {
  return addDaysToDay(getToday(), offset);
}

export function createIdentityToken(name) {
  return `test-login:${randomUUID()}:${name}`;
}

export async function createUser(name) {
  const identityToken = createIdentityToken(name);
  return { identityToken, ...(await callApi(null, 'POST', '/auth/google', { identityToken })) };
}

export async function createClass({ names = ['Jan Dąbrowski', 'Ola Lis', 'Zofia Kowalska'] } = {}) {
  const treasurer = await createUser('Anna Nowak');
  const children = names.map((name) => ({ id: randomUUID(), name }));
  const { id } = await callApi(treasurer, 'POST', '/classes', {
    school: 'SP 12',
    label: '3B',
    schoolYear: '2026/27',
    startingBudget: 500_00,
    bankAccount: BANK_ACCOUNT,
    accountHolder: 'Anna Nowak',
    children: children.slice(0, 20),
  });
  const path = `/classes/${id}`;
  if (children.length > 20) {
    await callApi(treasurer, 'POST', `${path}/children`, { children: children.slice(20) });
  }
  return { id, path, treasurer, children };
}

export async function createInvitationCode(school, role = 'parent') {
  await callApi(school.treasurer, 'POST', `${school.path}/invitations`, { role });
  const [invitation] = await callApi(school.treasurer, 'GET', `${school.path}/invitations`);
  return invitation.code;
}

export async function addMember(school, { role = 'parent', children = [] }) {
  const member = await createUser('Piotr Dąbrowski');
  await callApi(member, 'POST', '/invitations/accept', {
    code: await createInvitationCode(school, role),
    childIds: children.map((child) => child.id),
  });
  return member;
}

export async function createDue(
  school,
  { title = 'Trip', amounts = [60_00], dayOffset = 20 } = {},
) {
  const deadline = getDay(dayOffset);
  const installments = amounts.map((amount) => ({ id: randomUUID(), amount, dueDate: deadline }));
  const amountPerChild = amounts.reduce((sum, amount) => sum + amount);
  const body = { title, amountPerChild, deadline, installments };
  const { id } = await callApi(school.treasurer, 'POST', `${school.path}/dues`, body);
  return { id, ...body };
}

function buildPayments(child, due, amount) {
  const installmentIds = due.installments.map((installment) => installment.id);
  return { payments: [{ childId: child.id, installmentIds, amount }], date: getToday() };
}

export function recordPayment(school, child, due, amount = due.amountPerChild) {
  const body = { ...buildPayments(child, due, amount), method: 'transfer' };
  return callApi(school.treasurer, 'POST', `${school.path}/payments`, body);
}

export function createClaim(school, parent, child, due) {
  const body = buildPayments(child, due, due.amountPerChild);
  return callApi(parent, 'POST', `${school.path}/claims`, body);
}

export async function getBalance(school) {
  return (await callApi(school.treasurer, 'GET', `${school.path}/dashboard`)).balance.total;
}
