import type { Page } from 'playwright-core';

import { enterText } from '../../preview';
import { pressButtons, pressRow } from '../press-buttons';
import type { Scene } from '../scene';

/** The seed's accounts are too short to link to their full lists. */
function openFullList(list: 'dues' | 'payments') {
  return async (page: Page) => {
    await pressRow('Aleksander Mazur')(page);
    await page.waitForURL('**/child/*');
    await page.goto(`${page.url()}/${list}`);
  };
}

export const scenes: Scene[] = [
  { name: 'children', login: 'treasurer', path: '/children' },
  {
    name: 'children-add',
    login: 'treasurer',
    path: '/children/add',
    arrange: (page) => enterText(page, 'Imiona i nazwiska', '1. Nadia Sowa\n2. Tymon Wilk'),
  },
  {
    name: 'child-treasurer',
    login: 'treasurer',
    path: '/children',
    arrange: pressRow('Kacper Jabłoński'),
  },
  {
    name: 'child-parent',
    login: 'parent',
    path: '/dues',
    arrange: pressButtons('Zielona szkoła', 'Konto dziecka'),
  },
  { name: 'child-all-dues', login: 'treasurer', path: '/children', arrange: openFullList('dues') },
  {
    name: 'child-all-payments',
    login: 'treasurer',
    path: '/children',
    arrange: openFullList('payments'),
  },
  {
    name: 'child-menu',
    login: 'treasurer',
    path: '/children',
    arrange: pressRow('Kacper Jabłoński', 'Więcej działań'),
  },
  {
    name: 'child-payment',
    login: 'treasurer',
    path: '/children',
    arrange: pressRow('Kacper Jabłoński', /Wyjście do kina.*(przelew|gotówka)/),
  },
  {
    name: 'child-payment-note',
    login: 'treasurer',
    path: '/children',
    arrange: pressRow('Kacper Jabłoński', /przelew|gotówka/, 'Edytuj notatkę'),
  },
  {
    name: 'child-apply-credit',
    login: 'treasurer',
    path: '/children',
    arrange: pressRow('Kacper Jabłoński', 'Zalicz nadpłatę'),
  },
  {
    name: 'child-payout',
    login: 'treasurer',
    path: '/children',
    arrange: pressRow('Kacper Jabłoński', 'Więcej działań', 'Zapisz wypłatę'),
  },
  {
    name: 'child-rename',
    login: 'treasurer',
    path: '/children',
    arrange: pressRow('Kacper Jabłoński', 'Więcej działań', 'Zmień imię'),
  },
  {
    name: 'child-guardians',
    login: 'treasurer',
    path: '/children',
    arrange: pressRow('Aleksander Mazur', 'Karolina Mazur'),
  },
  {
    name: 'child-deactivate',
    login: 'treasurer',
    path: '/children',
    arrange: pressRow('Łucja Górska', 'Więcej działań', 'Wypisz z klasy'),
  },
];
