import { enterText } from '../../preview';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'children', login: 'treasurer', path: '/children' },
  {
    name: 'children-add',
    login: 'treasurer',
    path: '/children/add',
    arrange: (page) => enterText(page, 'Imiona i nazwiska', '1. Nadia Sowa\n2. Tymon Wilk'),
  },
];
