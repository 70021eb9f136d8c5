import { io } from 'socket.io-client';
import { getApiUrl } from './httpClient';

const RETRY_DELAY_MS = 5000;

/**
 * Opens a socket that reconnects until the returned function closes it.
 *
 * @param {object} options
 * @param {string} options.token
 * @param {() => void} options.onConnect Called for each connection.
 * @param {(eventName: string) => void} options.onEvent
 * @param {() => void} options.onUnauthorized Called when the token is refused.
 */
export const openSocket = ({ token, onConnect, onEvent, onUnauthorized }) => {
  const socket = io(getApiUrl(), {
    auth: { token },
    forceNew: true,
    transports: ['websocket'],
  });
  let retryTimeoutId;

  // socket.io-client retries after transport failures, but not after the server
  // refuses or ends the connection.
  const retryIfInactive = () => {
    if (!socket.active) {
      retryTimeoutId = setTimeout(() => socket.connect(), RETRY_DELAY_MS);
    }
  };

  socket.onAny(onEvent);
  socket.on('connect', onConnect);
  socket.on('disconnect', retryIfInactive);
  socket.on('connect_error', error =>
    error.message === 'not_signed_in' ? onUnauthorized() : retryIfInactive(),
  );

  return () => {
    clearTimeout(retryTimeoutId);
    socket.off().disconnect();
  };
};
