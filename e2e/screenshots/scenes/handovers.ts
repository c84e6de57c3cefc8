import { press } from '../../preview';
import { goOffline, waitForToastToEnd } from '../offline-steps';
import { pressButtons } from '../press-buttons';
import type { Scene } from '../scene';

const treasurerList = { login: 'treasurer', path: '/handovers' } as const;

export const scenes: Scene[] = [
  { name: 'handovers', ...treasurerList },
  { name: 'handovers-parent', login: 'parent', path: '/handovers' },
  { name: 'handover-scheduled', ...treasurerList, arrange: (page) => press(page, 'Żaneta Sikora') },
  { name: 'handover-confirmed', ...treasurerList, arrange: (page) => press(page, 'Szymon Dudek') },
  {
    name: 'handover-new',
    login: 'treasurer',
    path: '/handover/new',
    arrange: pressButtons(/^Dziecko/, 'Łucja Górska'),
  },
  {
    name: 'handover-siblings',
    login: 'treasurer',
    path: '/handover/new',
    arrange: pressButtons(/^Dziecko/, 'Maja Lis', 'Dodaj rodzeństwo'),
  },
  {
    name: 'handovers-pending',
    ...treasurerList,
    async arrange(page) {
      await goOffline(page);
      await pressButtons('Przyjmij gotówkę', /^Dziecko/, 'Maja Lis', /^Przyjmij ·/)(page);
      await waitForToastToEnd(page);
    },
  },
];
