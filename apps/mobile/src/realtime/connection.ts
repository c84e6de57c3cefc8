import { focusManager, type QueryClient } from '@tanstack/react-query';
import { io } from 'socket.io-client';

import { getBackoffDelay } from '@/offline/backoff';

import { createInvalidator } from './invalidator';

const EVENTS = [
  'announcement:new',
  'comment:new',
  'due:changed',
  'payment:changed',
  'event:changed',
  'notification:new',
];

interface ConnectionOptions {
  apiUrl: string;
  token: string;
  queryClient: QueryClient;
}

/** Keeps the queries fresh until the returned function is called. */
export function openConnection({ apiUrl, token, queryClient }: ConnectionOptions): () => void {
  const invalidator = createInvalidator(queryClient);
  const socket = io(apiUrl, { transports: ['websocket'], auth: { token } });
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  /** socket.io-client retries a lost transport by itself, but not a refusal by the server. */
  function scheduleReconnect() {
    failureCount += 1;
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(() => socket.connect(), getBackoffDelay(failureCount));
  }

  for (const event of EVENTS) {
    socket.on(event, ({ classId }: { classId: string }) => invalidator.invalidateClass(classId));
  }
  socket.on('connect', () => {
    failureCount = 0;
    // The server does not replay the events that it sent while the socket was closed.
    invalidator.invalidateAll();
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') scheduleReconnect();
  });
  socket.on('connect_error', (error) => {
    if (socket.active) return;
    // A refetch gets the 401 that ends the session, so that happens in one module only.
    if (error.message === 'unauthenticated') invalidator.invalidateAll();
    else scheduleReconnect();
  });
  // A socket that the system suspended still looks open, so even fresh queries may be out of date.
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (isFocused) void queryClient.invalidateQueries({}, { cancelRefetch: false });
  });

  return () => {
    unsubscribeFromFocus();
    clearTimeout(reconnectTimer);
    invalidator.cancel();
    socket.disconnect();
  };
}
