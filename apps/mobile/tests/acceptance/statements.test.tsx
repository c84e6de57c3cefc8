import { screen } from '@testing-library/react-native';

import { buildTransferTitle } from '@/features/basket/transfer';

import { enterText, expectText, openApp, press } from './support/app';
import { getAccount } from './support/ledger';
import { createPdf } from './support/media';
import {
  addMember,
  callApi,
  createClaim,
  createClass,
  createDue,
  getBalance,
  recordPayment,
} from './support/server';
import { bookSelection, createStatement, openReview, pickFile } from './support/statements';

const TITLED_ROW = ['PIOTR DĄBROWSKI', 'D1 Jan', '60,00'];
const UNKNOWN_ROW = ['ADAM OBCY', 'przelew', '60,00'];

async function createClassWithDue() {
  const school = await createClass();
  return { ...school, due: await createDue(school) };
}

test('28 transfers with QR titles are booked in at most five taps from the Dashboard', async () => {
  const firstNames = ['Jan', 'Zofia', 'Łucja', 'Ola', 'Antoni', 'Maja', 'Żaneta'];
  const names = ['Lis', 'Bąk', 'Król', 'Mazur'].flatMap((surname) =>
    firstNames.map((firstName) => `${firstName} ${surname}`),
  );
  const school = await createClass({ names });
  await createDue(school, { amounts: [60_00, 60_00] });
  const children = await callApi(school.treasurer, 'GET', `${school.path}/children`);
  const [{ installment }] = await callApi(
    school.treasurer,
    'GET',
    `${school.path}/unpaid-installments`,
  );
  const { adapters } = await openApp(school.treasurer);
  adapters.media.selectFiles(
    createStatement(
      children.map((child) => ['RODZIC', buildTransferTitle([{ child, installment }]), '60,00']),
    ),
  );

  const taps = ['Statement', 'Choose file', /^Book 28 transfers · 1,680.00/, /^Book$/];
  for (const name of taps) await press(name);

  await expectText('28 transfers');
  expect(taps.length).toBeLessThanOrEqual(5);
  const overview = await callApi(school.treasurer, 'GET', `${school.path}/reports/overview`);
  expect(overview.children.map((row) => row.owedAmount)).toEqual(Array(28).fill(60_00));
});

test('leaving the review asks first, books nothing and keeps no file', async () => {
  const school = await createClassWithDue();
  const { adapters } = await openReview(school, [TITLED_ROW]);
  await expectText('Review transfers');

  await press('Back');
  await press(/^Leave$/);

  await expectText('No imports yet');
  expect(await getBalance(school)).toBe(500_00);
  expect(adapters.media.contents.size).toBe(0);
});

test('a suggestion shows its reason and is booked once ticked', async () => {
  const school = await createClassWithDue();
  await openReview(school, [['BABCIA', 'wycieczka za Zofię Kowalską', '60,00']]);

  await expectText("The title has the child's name.");
  expect(screen.getByRole('checkbox', { name: /BABCIA/ })).not.toBeChecked();
  await press(/BABCIA/, 'checkbox');
  await bookSelection();

  await expectText('1 transfer');
  expect((await getAccount(school, school.children[2])).owedAmount).toBe(0);
});

test('a split between siblings must add up to the transfer', async () => {
  const school = await createClassWithDue();
  await openReview(school, [['ADAM OBCY', 'przelew', '100,00']]);
  await press(/Assign transfer/);
  await press(/Payment for a child/);
  await press('Split between siblings');
  await press(/^Child 1:/);
  await press('Jan Dąbrowski');
  await press(/^Child 2:/);
  await press('Ola Lis');

  await enterText('Amount for child 1', '60');
  await press('Done');
  await expectText('Fix the amounts.');
  await enterText('Amount for child 2', '40');
  await press('Done');
  await bookSelection();

  await expectText('1 transfer');
  expect((await getAccount(school, school.children[0])).owedAmount).toBe(0);
  expect((await getAccount(school, school.children[1])).owedAmount).toBe(20_00);
});

test('a split shows the unassigned amount while it is typed', async () => {
  await openReview(await createClassWithDue(), [UNKNOWN_ROW]);
  await press(/Assign transfer/);
  await press(/Payment for a child/);
  await press('Split between siblings');

  await enterText('Amount for child 1', '10');

  await expectText('20.00 PLN is left to assign.');
});

test('removing a child from a split gives the whole transfer to the other', async () => {
  const school = await createClassWithDue();
  await openReview(school, [TITLED_ROW]);
  await press(/Jan Dąbrowski/);
  await press(/Payment for a child/);
  await press('Split between siblings');

  await press('Delete: Child 2');
  await press('Done');
  await bookSelection();

  await expectText('1 transfer');
  expect((await getAccount(school, school.children[0])).owedAmount).toBe(0);
});

test('one transfer is booked as other income while another is ignored', async () => {
  const school = await createClassWithDue();
  await openReview(school, [TITLED_ROW, ['RADA RODZICÓW', 'kiermasz', '215,50']]);

  await press(/Assign transfer/);
  await press(/Other income/);
  await enterText('Income title', 'Cake sale');
  await press('Done');
  await press(/Jan Dąbrowski/);
  await press(/Ignore/);
  await bookSelection();

  await expectText('1 transfer');
  expect(await getBalance(school)).toBe(715_50);
});

test('a transfer linked to a recorded payment adds no money', async () => {
  const school = await createClassWithDue();
  await recordPayment(school, school.children[1], school.due);
  await openReview(school, [UNKNOWN_ROW]);

  await press(/Assign transfer/);
  await press(/Link to an existing payment/);
  await press(/^Child:/);
  await press('Ola Lis');
  await press(/Recorded payment/);
  await bookSelection();

  await expectText(/1 recorded earlier/);
  expect(await getBalance(school)).toBe(560_00);
});

test('a payment beyond the first page is found among the older ones', async () => {
  const school = await createClassWithDue();
  await recordPayment(school, school.children[1], school.due);
  for (let index = 0; index < 40; index++) {
    await recordPayment(school, school.children[1], school.due, 1_00);
  }
  await openReview(school, [UNKNOWN_ROW]);
  await press(/Assign transfer/);
  await press(/Link to an existing payment/);
  await press(/^Child:/);
  await press('Ola Lis');

  await press('Search older payments');

  await expectText('Recorded payment');
});

test('a transfer confirms the claim that it settles', async () => {
  const school = await createClassWithDue();
  const [child] = school.children;
  await createClaim(school, await addMember(school, { children: [child] }), child, school.due);
  await openReview(school, [TITLED_ROW]);

  await bookSelection();

  await expectText('1 transfer');
  expect((await getAccount(school, child)).payments).toMatchObject([{ state: 'confirmed' }]);
});

test('a refusal shows on its transfer and books nothing', async () => {
  const school = await createClassWithDue();
  const [child] = school.children;
  await openReview(school, [['MARTA LIS', 'D1 Ola', '60,00'], TITLED_ROW]);
  await expectText('Review transfers');
  await createClaim(school, await addMember(school, { children: [child] }), child, school.due);

  await bookSelection();

  await expectText(/^Nothing was booked/);
  expect(screen.getByRole('button', { name: /Jan Dąbrowski/ })).toHaveTextContent(
    /already waiting for confirmation/,
  );
  expect(await getBalance(school)).toBe(500_00);
});

test('the same statement again has nothing to book', async () => {
  const rows = [TITLED_ROW, ['SKLEP', 'zakupy', '-12,00']];
  const { adapters } = await openReview(await createClassWithDue(), rows);
  await bookSelection();

  await pickFile(adapters, createStatement(rows));

  await expectText('No new transfers');
  await expectText('Skipped operations: 1 already imported, 1 outgoing.');
});

test('undoing an import restores the balance', async () => {
  const school = await createClassWithDue();
  await openReview(school, [TITLED_ROW]);
  await bookSelection();

  await press('Undo import');
  await enterText('Reason', 'Wrong class');
  await press('Undo import');

  await expectText('Reason: Wrong class');
  expect(await getBalance(school)).toBe(500_00);
});

test('a PDF is refused with its cause', async () => {
  const { adapters } = await openApp((await createClass()).treasurer);
  await press('Statement');

  await pickFile(adapters, createPdf());

  await expectText(/PDF/);
});
