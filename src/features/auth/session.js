import { sendRequest } from '../../services/httpClient';
import { selectToken, selectUser, signedIn, signedOut } from './authSlice';

/**
 * Joins the persisted user with the keychain's token. Either may exist alone:
 * the iOS keychain outlives an uninstall, and Android can reset its keystore.
 */
export const restoreSession =
  () =>
  async (dispatch, getState, { device }) => {
    const token = await device.tokenStore.readToken();
    const user = selectUser(getState());
    if (token && user) {
      dispatch(signedIn({ token, user }));
    } else if (token || user) {
      dispatch(signedOut());
    }
  };

/** Starts a session, first clearing what another user's expired one left. */
export const startSession = session => (dispatch, getState) => {
  const previousUser = selectUser(getState());
  if (previousUser && previousUser.id !== session.user.id) {
    dispatch(signedOut());
  }
  dispatch(signedIn(session));
};

/** Clears the device at once. Offline, the server's token is left to expire. */
export const signOut = () => (dispatch, getState) => {
  const token = selectToken(getState());
  dispatch(signedOut());
  return sendRequest({ method: 'POST', url: '/auth/sign-out' }, token);
};
