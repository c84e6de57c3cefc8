import { pressButtons } from '../press-buttons';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'invitations', login: 'treasurer', path: '/invitations' },
  {
    name: 'invitation-new',
    login: 'treasurer',
    path: '/invitations',
    arrange: pressButtons('Nowe zaproszenie'),
  },
  {
    name: 'invitation-mail',
    login: 'treasurer',
    path: '/invitations',
    arrange: pressButtons('Więcej działań', 'Wyślij e-mailem'),
  },
  {
    name: 'invitation-menu',
    login: 'treasurer',
    path: '/invitations',
    arrange: pressButtons('Więcej działań'),
  },
];
