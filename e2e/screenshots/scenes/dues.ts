import type { Page } from 'playwright-core';

import { enterText, press } from '../../preview';
import { pressButtons } from '../press-buttons';
import type { Scene } from '../scene';

const openTrip = (page: Page) => press(page, 'Zielona szkoła');

export const scenes: Scene[] = [
  { name: 'dues-treasurer', login: 'treasurer', path: '/dues' },
  { name: 'dues-twins', login: 'twinsParent', path: '/dues' },
  { name: 'due-treasurer', login: 'treasurer', path: '/dues', arrange: openTrip },
  { name: 'due-parent', login: 'parent', path: '/dues', arrange: openTrip },
  {
    name: 'due-participant',
    login: 'treasurer',
    path: '/dues',
    async arrange(page) {
      await openTrip(page);
      await press(page, 'Antoni Bąk');
    },
  },
  {
    name: 'due-new',
    login: 'treasurer',
    path: '/due/new',
    async arrange(page) {
      await enterText(page, 'Nazwa', 'Wycieczka do Torunia');
      await enterText(page, 'Kwota od dziecka', '120');
      await press(page, 'Dodaj ratę');
    },
  },
  {
    name: 'due-clone',
    login: 'treasurer',
    path: '/dues',
    async arrange(page) {
      await openTrip(page);
      await press(page, 'Więcej działań');
      await press(page, 'Powiel');
    },
  },
  {
    name: 'due-menu',
    login: 'treasurer',
    path: '/dues',
    arrange: pressButtons('Zielona szkoła', 'Więcej działań'),
  },
  {
    name: 'due-edit',
    login: 'treasurer',
    path: '/dues',
    arrange: pressButtons('Zielona szkoła', 'Więcej działań', 'Edytuj'),
  },
  {
    name: 'due-edit-effect',
    login: 'treasurer',
    path: '/dues',
    async arrange(page) {
      await pressButtons('Zielona szkoła', 'Więcej działań', 'Edytuj')(page);
      await enterText(page, 'Kwota od dziecka', '100');
      await press(page, 'Zapisz');
    },
  },
  {
    name: 'due-add-participants',
    login: 'treasurer',
    path: '/dues',
    arrange: pressButtons('Teatr Miniatura', 'Więcej działań', 'Dodaj uczestników'),
  },
  {
    name: 'due-private-amount',
    login: 'treasurer',
    path: '/dues',
    arrange: pressButtons('Zielona szkoła', 'Antoni Bąk', 'Kwota indywidualna'),
  },
  {
    name: 'due-remove-participant',
    login: 'treasurer',
    path: '/dues',
    arrange: pressButtons('Zielona szkoła', 'Antoni Bąk', 'Usuń ze składki'),
  },
  {
    name: 'due-remind',
    login: 'treasurer',
    path: '/dues',
    arrange: pressButtons('Zielona szkoła', 'Przypomnij'),
  },
  ...(['treasurer', 'parent'] as const).map((login): Scene => ({
    name: `due-closed-${login}`,
    login,
    path: '/dues',
    async arrange(page) {
      await press(page, 'Zamknięte', 'radio');
      await press(page, 'Wyjście do kina');
    },
  })),
];
