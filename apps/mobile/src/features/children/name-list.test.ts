import { parseNameList, swapNameOrder } from './name-list';

test.each([
  ['plain lines', 'Jan Bąk\nOla Lis'],
  ['numbered lines', '1. Jan Bąk\r\n2) Ola Lis\r\n'],
  ['bullets and empty lines', '- Jan Bąk,\n\n• Ola  Lis'],
  ['spreadsheet cells', '1\tJan\tBąk\n2\tOla\tLis'],
  ['one line with commas', 'Jan Bąk, Ola Lis'],
])('parseNameList reads %s', (_description, text) => {
  expect(parseNameList(text)).toEqual(['Jan Bąk', 'Ola Lis']);
});

test('parseNameList keeps namesakes', () => {
  expect(parseNameList('Jan Bąk\nJan Bąk')).toHaveLength(2);
});

test('swapNameOrder moves a leading surname to the end', () => {
  expect(swapNameOrder('Kowalska Zofia Anna')).toBe('Zofia Anna Kowalska');
});
