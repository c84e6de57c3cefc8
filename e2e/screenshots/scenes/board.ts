import type { Page } from 'playwright-core';

import { press } from '../../preview';
import type { Scene } from '../scene';

function openAnnouncement(...controlNames: string[]) {
  return async (page: Page) => {
    for (const name of ['Stroje na bal', ...controlNames]) await press(page, name);
  };
}

const path = '/board';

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
];
