import { pressButtons } from '../press-buttons';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'credits', login: 'treasurer', path: '/credits' },
  {
    name: 'credits-refund',
    login: 'treasurer',
    path: '/credits',
    arrange: pressButtons('Filip Pawłowski', 'Zapisz zwrot'),
  },
  { name: 'incomes', login: 'treasurer', path: '/incomes' },
  {
    name: 'incomes-new',
    login: 'treasurer',
    path: '/incomes',
    arrange: pressButtons('Dodaj wpływ'),
  },
  {
    name: 'incomes-void',
    login: 'treasurer',
    path: '/incomes',
    arrange: pressButtons('Kiermasz ciast', 'Anuluj wpływ'),
  },
  { name: 'history', login: 'treasurer', path: '/history' },
  {
    name: 'history-entry',
    login: 'treasurer',
    path: '/history',
    arrange: pressButtons(/Zgłoszono wpłatę/),
  },
];
