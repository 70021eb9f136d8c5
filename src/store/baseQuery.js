import { addListener, isAnyOf } from '@reduxjs/toolkit';
import {
  selectToken,
  selectUser,
  sessionExpired,
  signedIn,
  signedOut,
} from '../features/auth/authSlice';
import { selectIsOnline } from '../features/connectivity/connectivitySlice';
import {
  getRequestUrl,
  NETWORK_ERROR,
  sendRequest,
} from '../services/httpClient';

const isAuthRequest = ({ url }) => url.startsWith('/auth/');

// Moderation queues hold other people's data, which is never stored.
const isCacheable = ({ url, method = 'GET' }) =>
  method === 'GET' && !url.startsWith('/admin/');

const sendWithToken = async (request, { getState, signal }) =>
  selectIsOnline(getState())
    ? sendRequest({ signal, ...request }, selectToken(getState()))
    : { error: NETWORK_ERROR };

const waitForSessionChange = dispatch =>
  new Promise(resolve => {
    dispatch(
      addListener({
        matcher: isAnyOf(signedIn, signedOut),
        effect: (action, { unsubscribe }) => {
          unsubscribe();
          resolve();
        },
      }),
    );
  });

/** Holds a request whose token has expired until the same user signs in again. */
const sendWithSessionRenewal = async (request, queryApi) => {
  const { dispatch, getState } = queryApi;
  const token = selectToken(getState());
  const user = selectUser(getState());
  const result = await sendWithToken(request, queryApi);
  if (result.error?.status !== 401 || !token || isAuthRequest(request)) {
    return result;
  }
  if (selectToken(getState()) === token) {
    dispatch(sessionExpired());
    await waitForSessionChange(dispatch);
  }
  return selectUser(getState())?.id === user.id
    ? sendWithToken(request, queryApi)
    : result;
};

/** Stores each successful read, and answers from that copy when no response arrives. */
export const baseQuery = async (request, queryApi) => {
  const { getState, extra } = queryApi;
  const userId = selectUser(getState())?.id;
  const result = await sendWithSessionRenewal(request, queryApi);
  // A response that arrives after sign-out must not be stored.
  if (!isCacheable(request) || selectUser(getState())?.id !== userId) {
    return result;
  }

  const url = getRequestUrl(request);
  if (!result.error) {
    extra.responseCache.write(url, result.data);
  } else if ([403, 404].includes(result.error.status)) {
    extra.responseCache.remove(url);
  } else if (result.error.status === 0) {
    const data = await extra.responseCache.read(url);
    return data === undefined ? result : { data };
  }
  return result;
};
