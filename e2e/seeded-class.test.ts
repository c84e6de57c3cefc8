import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';

import { press, Preview } from './preview';
import { decodeQr, decodeVisibleQr } from './qr';

const SEEDED_PAYLOAD = '|PL|61109010140000071219812874|009500|Anna Nowak|D3, D4 R2 Zofia|||';

let preview;
before(async () => (preview = await Preview.start()));
after(() => preview.stop());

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

test('pressing the selected tab scrolls its screen to the top', async () => {
  const page = await preview.openPhone({ login: 'treasurer', screen: 'small' });
  const balanceLabel = await page.getByText('Saldo klasy').elementHandle();
  await page.getByText('Z tablicy').scrollIntoViewIfNeeded();
  assert.ok((await balanceLabel.boundingBox()).y < 0);

  await press(page, 'Start', 'tab');

  await page.waitForFunction((label) => label.getBoundingClientRect().y > 0, balanceLabel);
});

test('a text size of 200% doubles body text and stops a figure at its cap', async () => {
  const page = await preview.openPhone({ login: 'parent', fontScale: 2 });
  const getFontSize = (text) =>
    page
      .getByText(text)
      .first()
      .evaluate((element) => getComputedStyle(element).fontSize);

  assert.equal(await getFontSize(/^Zapłać$/), '30px');
  assert.equal(await getFontSize('95,00 zł'), '46.8px');
});
