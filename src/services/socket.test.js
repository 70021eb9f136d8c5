import { EventEmitter } from 'node:events';
import { io } from 'socket.io-client';
import { openSocket } from './socket';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

/** `active` is false, as after the server has refused or ended the connection. */
const openFakeSocket = () => {
  const socket = Object.assign(new EventEmitter(), {
    active: false,
    connect: jest.fn(),
    onAny: jest.fn(),
    off: () => ({ disconnect: jest.fn() }),
  });
  io.mockReturnValue(socket);
  const handlers = { onConnect: jest.fn(), onUnauthorized: jest.fn() };
  const closeSocket = openSocket({ token: 'token', ...handlers });
  return { socket, closeSocket, ...handlers };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a connection that the server ends is opened again', () => {
  const { socket } = openFakeSocket();
  socket.emit('disconnect');
  jest.runOnlyPendingTimers();
  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('each reconnection is reported, so that lists can refetch', () => {
  const { socket, onConnect } = openFakeSocket();
  socket.emit('connect');
  socket.emit('connect');
  expect(onConnect).toHaveBeenCalledTimes(2);
});

test('a refused token is reported', () => {
  const { socket, onUnauthorized } = openFakeSocket();
  socket.emit('connect_error', new Error('not_signed_in'));
  expect(onUnauthorized).toHaveBeenCalled();
});

test('closing cancels a pending retry', () => {
  const { socket, closeSocket } = openFakeSocket();
  socket.emit('disconnect');
  closeSocket();
  jest.runOnlyPendingTimers();
  expect(socket.connect).not.toHaveBeenCalled();
});
