import type { Page } from 'playwright-core';

import type { PhoneOptions } from '../preview';

/** One screen in one state. Scenes share a database, so `arrange` must save nothing. */
export interface Scene {
  name: string;
  login?: PhoneOptions['login'];
  path?: string;
  /** Shows a failure: it may throw in the page, and has no loading, empty or offline state. */
  isFailure?: boolean;
  /** Acts on the Polish interface. */
  arrange?: (page: Page) => Promise<unknown>;
}
