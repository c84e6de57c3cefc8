/** What a user does on the Polish interface, beyond one press. */
import type { Page } from 'playwright-core';

import { press } from './preview';

type Name = string | RegExp;

/** Wait until `text` is on the top screen. The screens beneath it stay in the DOM. */
export async function expectText(page: Page, text: Name): Promise<void> {
  const topScreenElements = page.locator(':not([aria-hidden=true] *)');
  await page.getByText(text).and(topScreenElements).filter({ visible: true }).first().waitFor();
}

/** Press a button of the top sheet or dialog, and wait until that button is gone. */
export async function pressInSheet(page: Page, name: Name): Promise<void> {
  const button = await page
    .getByRole('dialog')
    .getByRole('button', { name })
    .last()
    .elementHandle();
  await button?.click();
  await button?.waitForElementState('hidden');
}

/** Press a form's button, and wait until saving has closed the form. */
export async function submitForm(page: Page, name: Name): Promise<void> {
  const formUrl = page.url();
  await press(page, name);
  await page.waitForURL(({ href }) => href !== formUrl);
}

export async function selectOption(page: Page, label: string, option: string): Promise<void> {
  await press(page, new RegExp(`^${label}:`));
  await pressInSheet(page, option);
}

export async function pickDay(page: Page, label: string, day: string): Promise<void> {
  await press(page, new RegExp(`^${label}:`));
  await page.getByRole('dialog').locator('input[type=date]').fill(day);
  await pressInSheet(page, 'Gotowe');
}

/** Go back to the tab bar, select `tab`, then press each of `rowNames` in turn. */
export async function openTab(page: Page, tab: string, ...rowNames: Name[]): Promise<void> {
  const tabBar = page.getByRole('tablist');
  const backButton = page.getByRole('button', { name: 'Wróć', exact: true });
  await tabBar.or(backButton).first().waitFor();
  while (!(await tabBar.isVisible())) {
    const url = page.url();
    await backButton.first().click();
    await page.waitForURL(({ href }) => href !== url);
    await tabBar.or(backButton).first().waitFor();
  }
  await press(page, tab, 'tab');
  for (const name of rowNames) await press(page, name);
}

export async function signIn(page: Page, displayName: string): Promise<void> {
  await press(page, /Google/);
  await pressInSheet(page, displayName);
}
