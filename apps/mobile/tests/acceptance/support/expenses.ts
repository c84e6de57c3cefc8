import { enterText, press } from './app';
import { createPhoto, createTestMedia } from './media';
import { API_URL, callApi, getDay } from './server';

/** Resolve to the key of `file`, uploaded by the treasurer. */
async function uploadFile(school, file) {
  const media = createTestMedia();
  const { status, body } = await media.postFile(await media.writeFile(file.bytes, file), {
    url: `${API_URL}/files`,
    headers: { Authorization: `Bearer ${school.treasurer.token}` },
    fields: { classId: school.id },
  });
  if (status !== 201) throw new Error(`POST /files answered ${status}: ${body}`);
  return JSON.parse(body).fileKey;
}

export async function createExpense(school, { files = [], ...values } = {}) {
  return callApi(school.treasurer, 'POST', `${school.path}/expenses`, {
    title: 'Paints',
    amount: 80_00,
    date: getDay(0),
    category: 'supplies',
    fileKeys: await Promise.all(files.map((file) => uploadFile(school, file))),
    ...values,
  });
}

export async function listExpenses(school) {
  return (await callApi(school.treasurer, 'GET', `${school.path}/expenses`)).results;
}

export async function fillExpenseForm(amount = '80') {
  await press('Expenses', 'tab');
  await press('Add expense');
  await enterText('Title', 'Paints');
  await enterText('Amount', amount);
}

export async function attachFiles({ media }, source, files = [createPhoto()]) {
  media.selectFiles(...files);
  await press('Add attachment');
  await press(source);
}
