import type { Page } from 'playwright-core';

import { enterText, press } from '../../preview';
import { pressButtons } from '../press-buttons';
import type { Scene } from '../scene';

async function removeDisplayName(page: Page): Promise<void> {
  await page.getByText('Witaj w Skarbiku').waitFor();
  await page.evaluate(() => {
    const stored = JSON.parse(localStorage.getItem('skarbik.session') ?? '');
    stored.state.session.user.displayName = '';
    localStorage.setItem('skarbik.session', JSON.stringify(stored));
  });
  await page.reload();
}

export const scenes: Scene[] = [
  { name: 'sign-in' },
  { name: 'route-not-found', login: 'parent', path: '/missing' },
  { name: 'classes-empty', login: 'newcomer' },
  { name: 'classes', login: 'treasurer', path: '/classes' },
  { name: 'class-create', login: 'newcomer', path: '/classes/new' },
  {
    name: 'class-create-errors',
    login: 'newcomer',
    path: '/classes/new',
    async arrange(page) {
      await enterText(page, 'Numer konta', '61109010140000071219812875');
      await press(page, 'Załóż klasę');
    },
  },
  { name: 'class-join-code', login: 'newcomer', path: '/join' },
  { name: 'class-join-children', login: 'newcomer', path: '/join?code=KWTA3HEJ' },
  { name: 'class-join-invalid', login: 'newcomer', path: '/join?code=AAAA2222' },
  { name: 'classes-account-menu', login: 'newcomer', arrange: pressButtons('Więcej działań') },
  { name: 'name', login: 'newcomer', arrange: removeDisplayName },
];
