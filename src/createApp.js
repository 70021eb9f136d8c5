import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { AppServices } from './components/providers/AppServices';
import { CrashBoundary } from './components/providers/CrashBoundary';
import { DeviceContext } from './components/providers/DeviceContext';
import { restoreSession } from './features/auth/session';
import { RootNavigator } from './navigation';
import { setApiUrl } from './services/httpClient';
import { createStore } from './store/createStore';

/**
 * Builds the root component and its store.
 *
 * @param {{apiUrl: string, device: ReturnType<typeof import('./device').createDevice>}} options
 */
export const createApp = ({ apiUrl, device }) => {
  setApiUrl(apiUrl);
  const { store, persistor } = createStore(device);

  const App = () => (
    <GestureHandlerRootView>
      <DeviceContext value={device}>
        <Provider store={store}>
          <device.SafeAreaProvider>
            <PersistGate
              persistor={persistor}
              onBeforeLift={() => store.dispatch(restoreSession())}
            >
              <AppServices />
              <CrashBoundary>
                <RootNavigator />
              </CrashBoundary>
            </PersistGate>
          </device.SafeAreaProvider>
        </Provider>
      </DeviceContext>
    </GestureHandlerRootView>
  );

  return { App, store, persistor };
};
