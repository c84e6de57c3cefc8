import { press } from '../../preview';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  { name: 'reports', login: 'treasurer', path: '/reports' },
  {
    name: 'reports-spending',
    login: 'treasurer',
    path: '/reports',
    arrange: (page) => page.getByText(/\d%$/).last().scrollIntoViewIfNeeded(),
  },
  {
    name: 'reports-period',
    login: 'treasurer',
    path: '/reports',
    arrange: (page) => press(page, 'Raport klasy'),
  },
  { name: 'reports-overview', login: 'treasurer', path: '/reports/overview' },
  {
    name: 'reports-overview-scrolled',
    login: 'treasurer',
    path: '/reports/overview',
    arrange: (page) => page.getByText('Fundusz klasowy').scrollIntoViewIfNeeded(),
  },
  { name: 'reports-closed-dues', login: 'treasurer', path: '/reports/closed-dues' },
  { name: 'school-year', login: 'treasurer', path: '/school-year' },
  { name: 'school-year-settlement', login: 'treasurer', path: '/school-year/settlement' },
];
