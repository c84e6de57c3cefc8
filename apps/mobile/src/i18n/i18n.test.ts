import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { en } from './en';
import { pl } from './pl';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function listEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listKeys(messages) {
  return [...new Set(listEntries(messages).map(([key]) => key.replace(PLURAL_SUFFIX, '')))].sort();
}

/** Return a pattern for each key in the source; `${…}` in a template stands for one segment. */
function listUsedKeyPatterns() {
  const sourceDirectory = path.join(__dirname, '..');
  const source = readdirSync(sourceDirectory, { recursive: true })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(path.join(sourceDirectory, file), 'utf8'))
    .join('\n');
  const keyPattern = new RegExp(`['\`]((?:${Object.keys(en).join('|')})\\.[^'\`]+)['\`]`, 'g');
  return [...source.matchAll(keyPattern)].map(
    ([, key]) => new RegExp(`^${key.replace(/\$\{[^}]+\}/g, '\\w+')}$`),
  );
}

test('both languages have the same keys', () => {
  expect(listKeys(pl)).toEqual(listKeys(en));
});

test('every key is used', () => {
  const patterns = listUsedKeyPatterns();

  expect(listKeys(en).filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});

test('every Polish plural has its three forms', () => {
  const polishKeys = listEntries(pl).map(([key]) => key);
  const expectedKeys = listEntries(en)
    .filter(([key]) => key.endsWith('_other'))
    .flatMap(([key]) => ['_one', '_few', '_many'].map((form) => key.replace('_other', form)));

  expect(expectedKeys.filter((key) => !polishKeys.includes(key))).toEqual([]);
});

test('Polish plurals work without Intl.PluralRules, as on Hermes', async () => {
  delete Intl.PluralRules;
  const i18n = jest.requireActual('./index').createI18n();
  await i18n.changeLanguage('pl');

  const texts = [1, 2, 5, 12, 22].map((count) => i18n.t('dues.installmentCount', { count }));

  expect(texts).toEqual(['1 rata', '2 raty', '5 rat', '12 rat', '22 raty']);
});
