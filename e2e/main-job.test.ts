import jsQR from 'jsqr';
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { PNG } from 'pngjs';

import { enterText, press, Preview } from './preview';

const SEEDED_PAYLOAD = '|PL|61109010140000071219812874|009500|Anna Nowak|D3, D4 R2 Zofia|||';

let preview;
before(async () => (preview = await Preview.start()));
after(() => preview.stop());

function decodeQr(pngBytes) {
  const { data, width, height } = PNG.sync.read(pngBytes);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

async function decodeVisibleQr(page) {
  await page.getByRole('img', { name: /QR/ }).waitFor();
  return decodeQr(await page.screenshot());
}

for (const scheme of ['light', 'dark']) {
  test(`the QR on a ${scheme} screen decodes to the transfer`, async () => {
    const page = await preview.openPhone({ login: 'parent', scheme });

    await press(page, /^Zapłać$/);

    assert.equal(await decodeVisibleQr(page), SEEDED_PAYLOAD);
  });
}

test('the shared image decodes to the transfer', async () => {
  const page = await preview.openPhone({ login: 'parent' });
  await press(page, /^Zapłać$/);

  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Udostępnij')]);

  assert.equal(decodeQr(await readFile(await download.path())), SEEDED_PAYLOAD);
});

test('a new class collects its first payment', async () => {
  const treasurer = await preview.openPhone({});
  await press(treasurer, /Google/);
  await press(treasurer, 'Karol Wiśniewski');
  await press(treasurer, 'Załóż klasę');
  await enterText(treasurer, 'Szkoła', 'SP 7');
  await enterText(treasurer, 'Klasa', '1A');
  await enterText(treasurer, 'Numer konta', 'PL27 1140 2004 0000 3002 0135 5387');
  await enterText(treasurer, 'Saldo początkowe', '500');
  await enterText(treasurer, 'Imiona i nazwiska', '1. Łucja Lis\n2. Jan Bąk');
  await press(treasurer, 'Załóż klasę');
  await press(treasurer, 'Zaproś rodziców');
  await press(treasurer, 'Nowe zaproszenie');
  await press(treasurer, 'Utwórz kod');
  const code = await treasurer.getByText(/^\w{4}-\w{4}$/).textContent();
  await press(treasurer, 'Wróć');
  await press(treasurer, 'Utwórz pierwszą składkę');
  await enterText(treasurer, 'Nazwa', 'Kino');
  await enterText(treasurer, 'Kwota od dziecka', '47,50');
  await press(treasurer, 'Utwórz składkę');
  await treasurer.getByText('Zapłacone: 0/2').waitFor();

  const parent = await preview.openPhone({ login: 'twinsParent', path: `/join?code=${code}` });
  await press(parent, 'Łucja Lis', 'checkbox');
  await press(parent, 'Dołącz do klasy');
  await press(parent, /^Zapłać$/);
  const payload = await decodeVisibleQr(parent);
  await press(parent, /^Zgłoś wpłatę/);
  await press(parent, 'Tak, zgłoś wpłatę');
  await parent.getByText('Wpłata zgłoszona').waitFor();

  await treasurer.goto('/');
  await press(treasurer, '1 wpłata do potwierdzenia');
  await press(treasurer, 'Potwierdź');
  await treasurer.getByText('Wszystko potwierdzone').waitFor();
  await press(treasurer, 'Wróć');

  assert.equal(payload, '|PL|27114020040000300201355387|004750|Karol Wiśniewski|D1 Lucja|||');
  await treasurer.getByText('547,50 zł').waitFor();
});
