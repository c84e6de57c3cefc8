import { press } from '../../preview';
import { pressButtons } from '../press-buttons';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'basket', login: 'parent', path: '/pay' },
  { name: 'basket-twins', login: 'twinsParent', path: '/pay' },
  { name: 'claims', login: 'treasurer', path: '/claims' },
  {
    name: 'claim-reject',
    login: 'treasurer',
    path: '/claims',
    arrange: (page) => press(page, 'Odrzuć'),
  },
  {
    name: 'claim-correct',
    login: 'treasurer',
    path: '/claims',
    arrange: pressButtons('Inna kwota lub data'),
  },
  { name: 'payment-start', login: 'treasurer', path: '/payment/new' },
  {
    name: 'payment-choose-due',
    login: 'treasurer',
    path: '/payment/new',
    arrange: pressButtons('Wiele dzieci naraz'),
  },
  {
    name: 'payment-new',
    login: 'treasurer',
    path: '/payment/new',
    async arrange(page) {
      await press(page, /^Dziecko/);
      await press(page, 'Łucja Górska');
    },
  },
  {
    name: 'payment-batch',
    login: 'treasurer',
    path: '/dues',
    async arrange(page) {
      await press(page, 'Zielona szkoła');
      await press(page, 'Dodaj wpłatę');
      await press(page, 'Maja Lis', 'checkbox');
    },
  },
];
