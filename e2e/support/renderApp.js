import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import { act, cleanup, render, waitFor } from '@testing-library/react-native';
import { createApp } from '../../src/createApp';
import { startSession } from '../../src/features/auth/session';
import { navigationRef } from '../../src/navigation';
import { api } from '../../src/store';
import { createTestDevice } from './testDevice';

let runningApp = null;

/** Unmounts the app as the system would, keeping what it has persisted. */
export const closeApp = async () => {
  if (runningApp) {
    const { store, persistor } = runningApp;
    runningApp = null;
    cleanup();
    await persistor.flush();
    persistor.pause();
    store.dispatch(api.util.resetApiState());
    // The store notifies on the next frame, which must come before Jest's teardown.
    await new Promise(requestAnimationFrame);
  }
};

/** Opens a screen by its route name. */
export const navigate = (name, params) =>
  act(async () => navigationRef.navigate(name, params));

const launchApp = async ({ apiUrl, device, user, route }) => {
  const { App, store, persistor } = createApp({ apiUrl, device });
  runningApp = { store, persistor };
  await waitFor(() => expect(persistor.getState().bootstrapped).toBe(true));
  if (user) {
    store.dispatch(startSession({ token: user.token, user: user.user }));
  }
  render(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (route) {
    await navigate(...route);
  }

  return {
    device,
    store,
    setOnline: isOnline =>
      act(async () => device.connectivity.setOnline(isOnline)),
    /** Closes the app and launches it with the same storage and keychain. */
    restart: async options => {
      await closeApp();
      return launchApp({ apiUrl, device, ...options });
    },
  };
};

/**
 * Renders a fresh installation of the whole app against the real dev server,
 * replacing any app that is running.
 *
 * @param {object} [options]
 * @param {import('./apiClient').Session} [options.user] Starts signed in.
 * @param {[string, object?]} [options.route] A route name and its params.
 * @param {object} [options.device] From `createTestDevice`.
 * @param {string} [options.apiUrl] From `startTestServer`.
 */
export const renderApp = async ({
  apiUrl = process.env.E2E_API_URL,
  device = createTestDevice(),
  ...options
} = {}) => {
  await closeApp();
  clearAllMockStorages();
  return launchApp({ apiUrl, device, ...options });
};
