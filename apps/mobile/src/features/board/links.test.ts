import { splitLinks } from './links';

test('the text around two links is kept, with its punctuation', () => {
  expect(splitLinks('Plan (https://example.com/a?b=1), mapa: www.example.org.')).toEqual([
    { text: 'Plan (' },
    { text: 'https://example.com/a?b=1', url: 'https://example.com/a?b=1' },
    { text: '), mapa: ' },
    { text: 'www.example.org', url: 'https://www.example.org' },
    { text: '.' },
  ]);
});

test.each([
  'Zbiórka o 8.to ważne',
  'w szatni.to ważne',
  'skarbik://join',
  'ftp://example.com',
  'anna@example.com',
])('%s has no link', (text) => {
  expect(splitLinks(text)).toEqual([{ text }]);
});
