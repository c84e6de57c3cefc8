import { enterText, press } from '../../preview';
import type { Scene } from '../scene';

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
];
