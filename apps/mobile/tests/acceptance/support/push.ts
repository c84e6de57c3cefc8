import { randomUUID } from 'node:crypto';

export function createTestPush() {
  const token = randomUUID();
  let tapListener = null;
  let pendingTap = null;
  const push = {
    permission: 'granted',
    getPermission: async () => push.permission,
    requestPermission: jest.fn(async () => void (push.permission = 'granted')),
    openSettings: jest.fn(async () => undefined),
    getToken: jest.fn(async () => ({ platform: 'ios', token })),
    subscribeToTaps(listener) {
      tapListener = listener;
      if (pendingTap) listener(pendingTap);
      pendingTap = null;
      return () => (tapListener = null);
    },
    /** Tap the push of a notification that the API listed. */
    tap({ id, classId, kind, recordId }) {
      const data = { notificationId: id, classId, kind, recordId };
      if (tapListener) tapListener(data);
      else pendingTap = data;
    },
  };
  return push;
}
