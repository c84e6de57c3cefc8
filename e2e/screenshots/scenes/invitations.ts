import { press } from '../../preview';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'invitations', login: 'treasurer', path: '/invitations' },
  {
    name: 'invitation-new',
    login: 'treasurer',
    path: '/invitations',
    arrange: (page) => press(page, 'Nowe zaproszenie'),
  },
  {
    name: 'invitation-mail',
    login: 'treasurer',
    path: '/invitations',
    async arrange(page) {
      await press(page, 'Więcej działań');
      await press(page, 'Wyślij e-mailem');
    },
  },
];
