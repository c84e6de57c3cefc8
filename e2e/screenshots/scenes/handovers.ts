import { press } from '../../preview';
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
    async arrange(page) {
      await press(page, /^Dziecko/);
      await press(page, 'Łucja Górska');
    },
  },
  {
    name: 'handover-siblings',
    login: 'treasurer',
    path: '/handover/new',
    arrange: pressButtons(/^Dziecko/, 'Łucja Górska', 'Dodaj rodzeństwo'),
  },
];
