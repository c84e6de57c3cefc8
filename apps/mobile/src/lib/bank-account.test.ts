import { createBankAccountSchema } from './schemas';

const schema = createBankAccountSchema((key) => key);

test('a pasted account loses its spaces and country code', () => {
  expect(schema.parse('PL61 1090 1014 0000 0712 1981 2874')).toBe('61109010140000071219812874');
});

test.each([
  ['61109010140000071219812875', 'common.errors.accountChecksum'],
  ['6110901014', 'common.errors.accountLength'],
])('%s is refused with %s', (text, expectedMessage) => {
  expect(schema.safeParse(text).error.issues[0].message).toBe(expectedMessage);
});
