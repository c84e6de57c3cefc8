import * as Sentry from '@sentry/react-native';

import { getSentryOptions } from './crash-reports';

// The SDK starts an interval on import, which would keep Jest running.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers();
  const sentry = jest.requireActual('@sentry/react-native');
  jest.useRealTimers();
  return sentry;
});

async function recordReport(arrange) {
  const events = [];
  const transport = () => ({
    send: async ([, items]) => void events.push(...items.map(([, event]) => event)),
    flush: async () => true,
  });
  Sentry.init({
    ...getSentryOptions('https://key@sentry.test/1'),
    enableNative: false,
    transport,
    // This development-only integration would ask Metro for source lines.
    integrations: (defaults) => defaults.filter(({ name }) => name !== 'DebugSymbolicator'),
  });
  arrange();
  await Sentry.flush();
  await Sentry.close();
  return events[0];
}

test("a report has the error's type and stack trace", async () => {
  const event = await recordReport(() => Sentry.captureException(new TypeError('Failed')));

  const [exception] = event.exception.values;
  expect(exception.type).toBe('TypeError');
  expect(exception.stacktrace.frames.length).toBeGreaterThan(0);
});

test('a report has no name, amount, address or query string', async () => {
  const event = await recordReport(() => {
    Sentry.setUser({ email: 'ewa@example.com' });
    Sentry.setContext('device', { name: 'iPhone (Ewa)', model: 'iPhone17,3' });
    Sentry.addBreadcrumb({ category: 'fetch', data: { url: '/join?code=KWTA3HEJ' } });
    Sentry.captureException(new Error('Zofia owes 47,50', { cause: new Error('Zofia') }), {
      extra: { url: '/join?code=KWTA3HEJ' },
    });
  });

  expect(event.contexts.device).toEqual({ model: 'iPhone17,3' });
  expect(JSON.stringify(event)).not.toMatch(/Zofia|47,50|ewa@|Ewa|KWTA3HEJ/);
});
