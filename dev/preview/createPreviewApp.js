import { createApp } from '../../src/createApp';
import { startSession } from '../../src/features/auth/session';
import { navigationRef } from '../../src/navigation';
import { createBrowserDevice } from '../device';

export const createPreviewApp = () => {
  const { App, store } = createApp({
    apiUrl: window.location.origin,
    device: createBrowserDevice(),
  });

  // The screenshot script and the browser tests drive the app through this object.
  window.shilaPreview = {
    navigationRef,
    startSession: session => store.dispatch(startSession(session)),
  };
  return App;
};
