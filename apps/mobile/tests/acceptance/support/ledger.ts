import { getToday } from '@/lib/dates';

import { callApi, createClass, createDue, getDay, recordPayment } from './server';

/** A class with 500.00 to start, and a due of 60.00 + 60.00 on which Jan paid `paidAmount`. */
export async function arrangeDue({ paidAmount = 0 } = {}) {
  const school = await createClass();
  const due = await createDue(school, { amounts: [60_00, 60_00] });
  const [child] = school.children;
  if (paidAmount) await recordPayment(school, child, due, paidAmount);
  return { school, due, child };
}

export function callAsTreasurer(school, method, path, body = undefined) {
  return callApi(school.treasurer, method, school.path + path, body);
}

export function getDue(school, due) {
  return callAsTreasurer(school, 'GET', `/dues/${due.id}`);
}

export function getAccount(school, child) {
  return callAsTreasurer(school, 'GET', `/children/${child.id}/account`);
}

export function recordRefund(school, child, amount) {
  const body = { childId: child.id, amount, date: getToday(), method: 'cash' };
  return callAsTreasurer(school, 'POST', '/refunds', body);
}

export function recordIncome(school, title, amount) {
  return callAsTreasurer(school, 'POST', '/incomes', { title, amount, date: getToday() });
}

export function createTrip(school, fields = {}) {
  const [start, end] = ['08', '15'].map((hour) => `${getDay(30)}T${hour}:00:00Z`);
  const body = { type: 'trip', title: 'Zoo', start, end, ...fields };
  return callAsTreasurer(school, 'POST', '/events', body);
}
