import type { Page } from 'playwright-core';

import { enterText, press } from '../../preview';
import { pressButtons, pressRow } from '../press-buttons';
import type { Scene } from '../scene';

async function denyPush(page: Page) {
  await page.evaluate("localStorage.setItem('skarbik.dev.pushPermission', 'denied')");
  await page.reload();
  await page.getByText('Powiadomienia są wyłączone').waitFor();
}

function scrollTo(text: string) {
  return (page: Page) => page.getByText(text).last().scrollIntoViewIfNeeded();
}

export const scenes: Scene[] = [
  { name: 'more-treasurer', login: 'treasurer', path: '/more' },
  {
    name: 'more-treasurer-end',
    login: 'treasurer',
    path: '/more',
    arrange: scrollTo('Usuń konto'),
  },
  { name: 'more-parent', login: 'twinsParent', path: '/more' },
  { name: 'more-teacher', login: 'teacher', path: '/more' },
  { name: 'more-push-denied', login: 'parent', path: '/more', arrange: denyPush },
  { name: 'more-name', login: 'parent', path: '/more', arrange: (page) => press(page, 'Edytuj') },
  { name: 'more-theme', login: 'parent', path: '/more', arrange: (page) => press(page, 'Motyw') },
  { name: 'members', login: 'treasurer', path: '/members' },
  {
    name: 'member-actions',
    login: 'treasurer',
    path: '/members',
    arrange: pressRow('Ewa Kowalska'),
  },
  {
    name: 'member-link-child',
    login: 'treasurer',
    path: '/members',
    arrange: pressRow('Ewa Kowalska', 'Przypisz dziecko'),
  },
  { name: 'class-settings', login: 'treasurer', path: '/class-settings' },
  { name: 'class-details-parent', login: 'parent', path: '/class-details' },
  {
    name: 'class-details-treasurer',
    login: 'treasurer',
    path: '/class-details',
    arrange: (page) => enterText(page, 'Numer konta', '27114020040000300201355387'),
  },
  {
    name: 'class-delete',
    login: 'treasurer',
    path: '/more',
    arrange: (page) => press(page, 'Usuń klasę'),
  },
  { name: 'delete-account-parent', login: 'parent', path: '/delete-account' },
  { name: 'delete-account-treasurer', login: 'treasurer', path: '/delete-account' },
  { name: 'more-language', login: 'parent', path: '/more', arrange: pressButtons('Język') },
  {
    name: 'class-leave-blocked',
    login: 'treasurer',
    path: '/more',
    arrange: pressButtons('Opuść klasę'),
  },
  {
    name: 'class-leave-successor',
    login: 'treasurer',
    path: '/more',
    arrange: pressButtons('Opuść klasę', 'Wskaż nowego skarbnika'),
  },
  { name: 'member-self', login: 'treasurer', path: '/members', arrange: pressRow('(Ty)') },
  { name: 'class-details-teacher', login: 'teacher', path: '/class-details' },
];
