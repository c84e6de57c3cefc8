import type { Page } from 'playwright-core';

import type { Schemas } from '../../../apps/mobile/src/api/types';
import { enterText, press } from '../../preview';
import { goOffline, waitForToastToEnd } from '../offline-steps';
import { patchResponse } from '../patch-response';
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
const CANCEL = 'Odwołaj wydarzenie';
const path = '/calendar';

async function openCancelledTrip(page: Page): Promise<void> {
  await openEvent(TRIP)(page);
  await patchResponse<object>(page, /events\/[\w-]+$/, (event) => ({ ...event, cancelled: true }));
  await page.getByText('zostało odwołane').waitFor();
}

async function withdrawSecondTwin(page: Page): Promise<void> {
  await patchResponse<Schemas['EventSummary'][]>(page, /events\?/, (events) =>
    events.map((event) =>
      event.title.startsWith(TRIP)
        ? { ...event, familyRegistrations: event.familyRegistrations.slice(0, 1) }
        : event,
    ),
  );
  await openAgenda(page);
  await page.getByText('Jedzie: Maja').waitFor();
}

async function queueAnswer(page: Page): Promise<void> {
  await openEvent(MEETING)(page);
  await page.getByText('Obecność').waitFor();
  await goOffline(page);
  await press(page, 'Nie będę');
  await waitForToastToEnd(page);
}

async function queueEvent(page: Page): Promise<void> {
  await goOffline(page);
  await press(page, 'Nowe wydarzenie');
  await enterText(page, 'Nazwa', 'Wycieczka do zoo');
  await press(page, 'Dodaj wydarzenie');
  await waitForToastToEnd(page);
}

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
    arrange: openEvent(TRIP, MENU, CANCEL),
  },
  { name: 'event-new', login: 'treasurer', path: '/event/new' },
  {
    name: 'event-new-due',
    login: 'treasurer',
    path: '/event/new',
    async arrange(page) {
      await press(page, 'Termin zapisów', 'switch');
      await press(page, 'Nowa', 'radio');
      await enterText(page, 'Kwota od dziecka', '100');
      await press(page, /^Raty/);
      await press(page, '3 raty');
      await page.getByText('Kwoty i terminy rat').scrollIntoViewIfNeeded();
    },
  },
  { name: 'event-menu', login: 'treasurer', path, arrange: openEvent(TRIP, MENU) },
  {
    name: 'event-cancel-class',
    login: 'treasurer',
    path,
    arrange: openEvent('Zielona szkoła', MENU, CANCEL),
  },
  {
    name: 'event-cancel-refund',
    login: 'treasurer',
    path,
    arrange: openEvent(TRIP, MENU, CANCEL, 'Alicja Krawczyk'),
  },
  {
    name: 'event-cancel-meeting',
    login: 'treasurer',
    path,
    arrange: openEvent(MEETING, MENU, CANCEL),
  },
  { name: 'event-cancelled', login: 'treasurer', path, arrange: openCancelledTrip },
  { name: 'event-answer-pending', login: 'parent', path, arrange: queueAnswer },
  { name: 'calendar-twins', login: 'twinsParent', path, arrange: withdrawSecondTwin },
  { name: 'calendar-pending', login: 'treasurer', path, arrange: queueEvent },
];
