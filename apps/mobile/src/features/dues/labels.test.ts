import { createI18n } from '@/i18n';

import { summarizeInstallments } from './labels';

const t = createI18n().getFixedT('pl');

test('a summary numbers a lone installment, since "1 rata" would read as the first', () => {
  const installments = [
    { dueTitle: 'Obóz', index: 1, installmentCount: 3 },
    { dueTitle: 'Obóz', index: 2, installmentCount: 3 },
    { dueTitle: 'Zoo', index: 2, installmentCount: 2 },
    { dueTitle: 'Teatr', index: 1, installmentCount: 1 },
  ];

  expect(summarizeInstallments(installments, t)).toBe('Obóz (2 raty), Zoo · Rata 2 z 2, Teatr');
});
