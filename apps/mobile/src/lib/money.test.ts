import { formatAmount, parseAmount, splitEqually } from './money';

test.each([
  ['47,50', 4750],
  ['47.5', 4750],
  ['1\u00a0250,00', 125000],
  ['12 zł', 1200],
  ['1,250.00 PLN', 125000],
  ['1.250,00', 125000],
  [',5', 50],
  ['0,29', 29],
  ['999 999,99', 99999999],
])('parseAmount reads %j as %i grosze', (text, amount) => {
  expect(parseAmount(text)).toEqual({ amount });
});

test.each([
  ['1,234', 'decimals'],
  ['1e3', 'format'],
  ['-5', 'negative'],
  ['', 'empty'],
  ['12 50', 'format'],
  [',', 'format'],
  ['1000000', 'tooLarge'],
])('parseAmount refuses %j as %s', (text, error) => {
  expect(parseAmount(text)).toEqual({ error });
});

test.each([
  [125000, 'pl', '1 250,00 zł'],
  [125000, 'en', '1,250.00 PLN'],
  [10_00 - 10_05, 'pl', '-0,05 zł'],
  [-123456789, 'en', '-1,234,567.89 PLN'],
  [-100_00, 'pl', '-100,00 zł'],
])('formatAmount writes %i in %s as %s', (amount, language, expectedText) => {
  expect(formatAmount(amount, language).replaceAll('\u00a0', ' ')).toBe(expectedText);
});

test('splitEqually gives the spare grosze of 1,000.00 among 28 to the first twelve', () => {
  expect(splitEqually(1000_00, 28)).toEqual([...Array(12).fill(35_72), ...Array(16).fill(35_71)]);
});
