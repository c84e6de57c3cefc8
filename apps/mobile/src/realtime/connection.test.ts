import { focusManager } from '@tanstack/react-query';
import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';

import { openConnection } from './connection';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.useFakeTimers();

function arrangeConnection() {
  const socket = Object.assign(new EventEmitter(), { connect: jest.fn(), disconnect: jest.fn() });
  io.mockReturnValue(socket);
  const invalidatedKeys = [];
  const queryClient = {
    invalidateQueries: ({ queryKey }) => invalidatedKeys.push(queryKey ?? 'all'),
  };
  const close = openConnection({ apiUrl: 'https://api.test', token: 'token', queryClient });
  return { socket, invalidatedKeys, close };
}

test('a burst of events invalidates each affected query once', () => {
  const { socket, invalidatedKeys } = arrangeConnection();

  socket.emit('due:changed', { classId: 'a' });
  socket.emit('payment:changed', { classId: 'a' });
  socket.emit('notification:new', { classId: 'b' });
  jest.runAllTimers();

  expect(invalidatedKeys).toEqual([['classes'], ['notifications'], ['class', 'a'], ['class', 'b']]);
});

test('connecting invalidates every query', () => {
  const { socket, invalidatedKeys } = arrangeConnection();

  socket.emit('connect');
  jest.runAllTimers();

  expect(invalidatedKeys).toEqual(['all']);
});

test('a return to the foreground invalidates every query', () => {
  const { invalidatedKeys } = arrangeConnection();
  focusManager.setFocused(false);

  focusManager.setFocused(true);

  expect(invalidatedKeys).toEqual(['all']);
});

test('a disconnect by the server is followed by a reconnect', () => {
  const { socket } = arrangeConnection();

  socket.emit('disconnect', 'io server disconnect');
  jest.runAllTimers();

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('an unavailable server is retried with growing delays', () => {
  const { socket } = arrangeConnection();

  const delays = [1, 2, 3].map(() => {
    const startTime = Date.now();
    socket.emit('connect_error', new Error('unavailable'));
    jest.runAllTimers();
    return Date.now() - startTime;
  });

  expect(socket.connect).toHaveBeenCalledTimes(3);
  expect(delays[2]).toBeGreaterThan(delays[0]);
});

test('a refused token causes a refetch and no reconnect', () => {
  const { socket, invalidatedKeys } = arrangeConnection();

  socket.emit('connect_error', new Error('unauthenticated'));
  jest.runAllTimers();

  expect(invalidatedKeys).toEqual(['all']);
  expect(socket.connect).not.toHaveBeenCalled();
});

test('closing leaves no timer and no socket', () => {
  const { socket, close } = arrangeConnection();
  socket.emit('due:changed', { classId: 'a' });
  socket.emit('connect_error', new Error('unavailable'));

  close();

  expect(jest.getTimerCount()).toBe(0);
  expect(socket.disconnect).toHaveBeenCalled();
});
