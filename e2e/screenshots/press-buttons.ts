import type { Page } from 'playwright-core';

import { press } from '../preview';

/** Return a scene's `arrange` that presses the named buttons in order. */
export function pressButtons(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) await press(page, name);
  };
}
