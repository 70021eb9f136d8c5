import { api, refetchAllQueries } from '../../store';
import { signedIn, signedOut } from './authSlice';

/** Keeps the keychain and the caches in step with the session. */
export const addSessionListeners = startListening => {
  startListening({
    actionCreator: signedIn,
    effect: async ({ payload: { token } }, { dispatch, extra: { device } }) => {
      // Some public responses depend on the viewer: an owner also sees a draft listing.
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
