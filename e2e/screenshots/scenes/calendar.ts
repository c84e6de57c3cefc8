import type { Page } from 'playwright-core';

import { enterText, press } from '../../preview';
import type { Scene } from '../scene';

const openAgenda = (page: Page) => press(page, 'Nadchodzące', 'radio');

function openEvent(title: string, ...controlNames: string[]) {
  return async (page: Page) => {
    await openAgenda(page);
    for (const name of [title, ...controlNames]) await press(page, name);
  };
}

const TRIP = 'Teatr Miniatura';
const MEETING = 'Zebranie z rodzicami';
const MENU = 'Więcej działań';
const path = '/calendar';

export const scenes: Scene[] = [
  { name: 'calendar-month', login: 'treasurer', path },
  { name: 'calendar-agenda', login: 'parent', path, arrange: openAgenda },
  { name: 'event-trip-treasurer', login: 'treasurer', path, arrange: openEvent(TRIP) },
  { name: 'event-trip-parent', login: 'parent', path, arrange: openEvent(TRIP) },
  { name: 'event-trip-teacher', login: 'teacher', path, arrange: openEvent(TRIP) },
  { name: 'event-registration', login: 'treasurer', path, arrange: openEvent(TRIP, 'Ignacy Król') },
  { name: 'event-sign-up', login: 'treasurer', path, arrange: openEvent(TRIP, 'Zapisz dziecko') },
  { name: 'event-meeting-teacher', login: 'teacher', path, arrange: openEvent(MEETING) },
  { name: 'event-meeting-parent', login: 'parent', path, arrange: openEvent(MEETING) },
  { name: 'event-edit', login: 'treasurer', path, arrange: openEvent(TRIP, MENU, 'Edytuj') },
  {
    name: 'event-cancel',
    login: 'treasurer',
    path,
    arrange: openEvent(TRIP, MENU, 'Odwołaj wydarzenie'),
  },
  { name: 'event-new', login: 'treasurer', path: '/event/new' },
  {
    name: 'event-new-due',
    login: 'treasurer',
    path: '/event/new',
    async arrange(page) {
      await press(page, 'Termin zapisów', 'switch');
      await press(page, 'Nowa', 'radio');
      await enterText(page, 'Kwota od dziecka', '45');
    },
  },
];
