import type { Page } from 'playwright-core';

import { enterText, press } from '../../preview';
import { goOffline, waitForToastToEnd } from '../offline-steps';
import { patchResponse } from '../patch-response';
import { pressButtons } from '../press-buttons';
import type { Scene } from '../scene';

const openAnnouncement = (...names: string[]) => pressButtons('Stroje na bal', ...names);

const path = '/board';

async function openAnnouncementWithLink(page: Page): Promise<void> {
  const body = 'Wzory masek są na https://example.com/bal/maski-do-wydrukowania. Miłej zabawy!';
  await openAnnouncement()(page);
  await patchResponse<object>(page, /announcements\/[\w-]+$/, (post) => ({ ...post, body }));
  await page.getByRole('link').waitFor();
}

async function queueComment(page: Page): Promise<void> {
  await openAnnouncement()(page);
  await page.getByText('Tomasz Bąk').waitFor();
  await goOffline(page);
  await enterText(page, 'Napisz komentarz', 'Mamy też pelerynę czarodzieja.');
  await press(page, 'Wyślij komentarz');
  await waitForToastToEnd(page);
}

async function queueAnnouncement(page: Page): Promise<void> {
  await goOffline(page);
  await press(page, 'Nowe ogłoszenie');
  await enterText(page, 'Tytuł', 'Kiermasz ciast');
  await enterText(page, 'Treść', 'W piątek po lekcjach.');
  await press(page, 'Opublikuj');
  await waitForToastToEnd(page);
}

export const scenes: Scene[] = [
  { name: 'board-treasurer', login: 'treasurer', path },
  { name: 'board-parent', login: 'parent', path },
  { name: 'announcement-parent', login: 'parent', path, arrange: openAnnouncement() },
  {
    name: 'announcement-edit',
    login: 'treasurer',
    path,
    arrange: openAnnouncement('Więcej działań', 'Edytuj'),
  },
  {
    name: 'announcement-comment-edit',
    login: 'parent',
    path,
    arrange: openAnnouncement('Komentarz: Ewa Kowalska', 'Edytuj komentarz'),
  },
  { name: 'announcement-new', login: 'teacher', path: '/announcement/new' },
  {
    name: 'announcement-menu',
    login: 'treasurer',
    path,
    arrange: openAnnouncement('Więcej działań'),
  },
  {
    name: 'announcement-comment-menu',
    login: 'parent',
    path,
    arrange: openAnnouncement('Komentarz: Ewa Kowalska'),
  },
  { name: 'announcement-new-treasurer', login: 'treasurer', path: '/announcement/new' },
  { name: 'announcement-link', login: 'teacher', path, arrange: openAnnouncementWithLink },
  { name: 'announcement-comment-pending', login: 'parent', path, arrange: queueComment },
  { name: 'board-pending', login: 'treasurer', path, arrange: queueAnnouncement },
];
