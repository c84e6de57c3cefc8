import { press } from '../../preview';
import { goOffline, waitForToastToEnd } from '../offline-steps';
import { pressButtons } from '../press-buttons';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'basket', login: 'parent', path: '/pay' },
  { name: 'basket-twins', login: 'twinsParent', path: '/pay' },
  {
    name: 'basket-selection',
    login: 'twinsParent',
    path: '/pay',
    arrange: pressButtons('Wybrano'),
  },
  {
    name: 'basket-nothing-selected',
    login: 'twinsParent',
    path: '/pay',
    arrange: pressButtons('Wybrano', 'Odznacz wszystko', 'Gotowe'),
  },
  { name: 'basket-claim', login: 'parent', path: '/pay', arrange: pressButtons('Zgłoś wpłatę') },
  {
    name: 'claim-pending',
    login: 'parent',
    path: '/dues',
    async arrange(page) {
      await goOffline(page);
      await pressButtons('Zielona szkoła', /^Zapłać/, 'Zgłoś wpłatę', 'Tak, zgłoś')(page);
      await waitForToastToEnd(page);
    },
  },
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
    arrange: pressButtons(/^Dziecko/, 'Łucja Górska'),
  },
  {
    name: 'payment-installments',
    login: 'treasurer',
    path: '/payment/new',
    arrange: pressButtons(/^Dziecko/, 'Łucja Górska', /^Za co/),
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
