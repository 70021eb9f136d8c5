import { api, refetchAllQueries } from '../../store';
import { signedIn, signedOut } from './authSlice';

/** Keeps the keychain and the caches in step with the session. */
export const addSessionListeners = startListening => {
  startListening({
    actionCreator: signedIn,
    effect: async ({ payload: { token } }, { dispatch, extra: { device } }) => {
      // Public lists depend on the viewer, who may have blocked a firm.
      dispatch(refetchAllQueries());
      await device.tokenStore.writeToken(token);
    },
  });

  startListening({
    actionCreator: signedOut,
    effect: async (action, { dispatch, extra: { device, responseCache } }) => {
      dispatch(api.util.resetApiState());
      await Promise.all([
        responseCache.clear(),
        device.tokenStore.deleteToken(),
        device.mediaPicker.deletePhotos(),
      ]);
    },
  });
};
