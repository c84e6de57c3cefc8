import { enterText } from '../../preview';
import { pressButtons, pressRow } from '../press-buttons';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'children', login: 'treasurer', path: '/children' },
  {
    name: 'children-add',
    login: 'treasurer',
    path: '/children/add',
    arrange: (page) => enterText(page, 'Imiona i nazwiska', '1. Nadia Sowa\n2. Tymon Wilk'),
  },
  {
    name: 'child-treasurer',
    login: 'treasurer',
    path: '/children',
    arrange: pressRow('Kacper Jabłoński'),
  },
  {
    name: 'child-parent',
    login: 'parent',
    path: '/dues',
    arrange: pressButtons('Zielona szkoła', 'Konto dziecka'),
  },
  {
    name: 'child-menu',
    login: 'treasurer',
    path: '/children',
    arrange: pressRow('Kacper Jabłoński', 'Więcej działań'),
  },
  {
    name: 'child-payment',
    login: 'treasurer',
    path: '/children',
    arrange: pressRow('Kacper Jabłoński', /Wyjście do kina.*(przelew|gotówka)/),
  },
  {
    name: 'child-payment-note',
    login: 'treasurer',
    path: '/children',
    arrange: pressRow('Kacper Jabłoński', /przelew|gotówka/, 'Edytuj notatkę'),
  },
  {
    name: 'child-apply-credit',
    login: 'treasurer',
    path: '/children',
    arrange: pressRow('Kacper Jabłoński', 'Zalicz nadpłatę'),
  },
  {
    name: 'child-payout',
    login: 'treasurer',
    path: '/children',
    arrange: pressRow('Kacper Jabłoński', 'Więcej działań', 'Zapisz wypłatę'),
  },
  {
    name: 'child-rename',
    login: 'treasurer',
    path: '/children',
    arrange: pressRow('Kacper Jabłoński', 'Więcej działań', 'Zmień imię'),
  },
  {
    name: 'child-guardians',
    login: 'treasurer',
    path: '/children',
    arrange: pressRow('Aleksander Mazur', 'Karolina Mazur'),
  },
  {
    name: 'child-deactivate',
    login: 'treasurer',
    path: '/children',
    arrange: pressRow('Łucja Górska', 'Więcej działań', 'Wypisz z klasy'),
  },
];
