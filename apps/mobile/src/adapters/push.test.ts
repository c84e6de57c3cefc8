import * as Notifications from 'expo-notifications';

import { nativePush } from './push';

jest.mock('expo-notifications', () => {
  let lastResponse = { notification: { request: { content: { data: { kind: 'due_created' } } } } };
  return {
    setNotificationHandler: jest.fn(),
    getPermissionsAsync: jest.fn(),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  };
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the system permission %j is %s', async (status, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await nativePush.getPermission()).toBe(expectedPermission);
});

test('the tap that launched the app is reported to the first subscriber only', () => {
  const listener = jest.fn();

  nativePush.subscribeToTaps(listener);
  nativePush.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ kind: 'due_created' }]]);
});
