import jsQR from 'jsqr';
import type { Page } from 'playwright-core';
import { PNG } from 'pngjs';

export function decodeQr(pngBytes: Buffer): string | undefined {
  const { data, width, height } = PNG.sync.read(pngBytes);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

/** Decode the screen's pixels, so a code that is covered or off the screen is not read. */
export async function decodeVisibleQr(page: Page): Promise<string | undefined> {
  await page.getByRole('img', { name: /QR/ }).waitFor();
  return decodeQr(await page.screenshot());
}
