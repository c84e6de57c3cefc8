/** Puts any screen into a state by changing what the API answers. */
import type { Route } from 'playwright-core';

const LONG_TEXT = ' Wiśniewska-Szczęsnowicz Brzęczyszczykiewicz z Łękołodów Wielkich i Małych';
const MAX_LENGTHS: [RegExp, number][] = [
  [/^(name|childName)$/, 40],
  [/^(displayName|accountHolder|(claimant|author|actor|giver|receiver)Name)$/, 70],
  [/^(title|dueTitle)$/, 60],
  [/^school$/, 80],
];
const AMOUNT_KEY = /amount|credit|balance|budget|^(total|inflow|outflow|spent|collected|left)$/i;
/** Takes the seed's amounts to six digits of złoty, as long as the largest allowed one. */
const AMOUNT_FACTOR = 2000;

function lengthenValue(key: string, value: unknown): unknown {
  if (typeof value === 'number') return AMOUNT_KEY.test(key) ? value * AMOUNT_FACTOR : value;
  const maxLength = MAX_LENGTHS.find(([pattern]) => pattern.test(key))?.[1];
  if (typeof value !== 'string' || !value || !maxLength) return value;
  return value + LONG_TEXT.slice(0, Math.max(maxLength - value.length, 0));
}

export async function answerWithLongestValues(route: Route): Promise<void> {
  if (route.request().method() !== 'GET') return route.continue();
  const response = await route.fetch();
  if (!response.headers()['content-type']?.includes('json')) return route.fulfill({ response });
  return route.fulfill({ response, json: JSON.parse(await response.text(), lengthenValue) });
}

/** The class list still loads, because no screen inside a class is shown without it. */
function isClassList(route: Route): boolean {
  return route.request().url().endsWith('/classes');
}

export async function neverAnswer(route: Route): Promise<void> {
  if (isClassList(route)) await route.continue();
}

export function answerWithError(route: Route): Promise<void> {
  if (isClassList(route)) return route.continue();
  const message = 'Coś poszło nie tak po naszej stronie. Spróbuj ponownie.';
  return route.fulfill({ status: 500, json: { code: 'server_error', message, fields: {} } });
}
