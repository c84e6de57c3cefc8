import type { Page } from 'playwright-core';

import { press } from '../preview';

const SCROLL_STEP_PIXELS = 350;
const MAX_SCROLL_STEP_COUNT = 40;
const RENDER_TIMEOUT_MS = 700;

/** Scroll until a virtualized list renders the row named `name`. */
async function scrollToRow(page: Page, name: string): Promise<void> {
  const row = page.getByRole('button', { name }).last();
  await page.mouse.move(160, 320);
  for (let step = 0; step < MAX_SCROLL_STEP_COUNT; step += 1) {
    await row.waitFor({ timeout: RENDER_TIMEOUT_MS }).catch(() => undefined);
    if (await row.isVisible()) return;
    await page.mouse.wheel(0, SCROLL_STEP_PIXELS);
  }
}

/** `pressButtons` for a first button that may be far down a list. */
export function pressRow(rowName: string, ...names: (string | RegExp)[]) {
  return async (page: Page) => {
    await scrollToRow(page, rowName);
    await pressButtons(rowName, ...names)(page);
  };
}

/** Return a scene's `arrange` that presses the named buttons in order. */
export function pressButtons(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) await press(page, name);
  };
}
