import type { Page } from 'playwright-core';

import { enterText, press } from '../../preview';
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
];
