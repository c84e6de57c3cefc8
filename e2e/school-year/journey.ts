/** The three phones of the journey, and what several of its parts do on them. */
import path from 'node:path';
import { after, before, test } from 'node:test';
import type { Page } from 'playwright-core';

import { expectText, openTab, pressInSheet, submitForm } from '../actions';
import { enterText, press, Preview } from '../preview';

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../../screenshots');

export let preview: Preview;
export let treasurer: Page;
export let parent: Page;
export let teacher: Page;

let stepCount = 0;
let hasFailed = false;

before(async () => {
  preview = await Preview.start();
  await preview.setClock('2025-09-08T08:00:00Z');
  [treasurer, parent, teacher] = await Promise.all([
    preview.openPhone({ pixelRatio: 1 }),
    preview.openPhone({ login: 'newParent' }),
    preview.openPhone({ login: 'newTeacher', pixelRatio: 1 }),
  ]);
});
after(() => preview.stop());

async function saveScreenshots(directory: string): Promise<void> {
  for (const [role, page] of Object.entries({ treasurer, parent, teacher })) {
    const fileName = `${String(stepCount).padStart(2, '0')}-${role}.png`;
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, directory, fileName) });
  }
}

/** A test that is skipped once an earlier one has failed, since it needs that one's records. */
export function testStep(title: string, runStep: () => Promise<void>): void {
  void test(title, async (context) => {
    if (hasFailed) return context.skip('an earlier step failed');
    stepCount += 1;
    try {
      await runStep();
    } catch (error) {
      hasFailed = true;
      await saveScreenshots('failed');
      throw error;
    }
    if (process.env.SAVE_SCREENSHOTS) await saveScreenshots('school-year');
  });
}

export async function expectBalance(amount: string) {
  await openTab(treasurer, 'Start');
  await expectText(treasurer, new RegExp(`^Saldo klasy${amount}\\szł$`));
}

export async function enableSetting(name: string) {
  await openTab(treasurer, 'Więcej', 'Ustawienia klasy');
  await press(treasurer, name, 'switch');
}

export async function recordPayment(dueTitle: string, childName: string, amount: string) {
  await openTab(treasurer, 'Składki', dueTitle, childName);
  await pressInSheet(treasurer, 'Dodaj wpłatę');
  await enterText(treasurer, 'Kwota', amount);
  await submitForm(treasurer, /^Zapisz wpłatę/);
}
