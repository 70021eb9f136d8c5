import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { createTransform, persistReducer, persistStore } from 'redux-persist';
import { authSlice } from '../features/auth/authSlice';
import { addSessionListeners } from '../features/auth/sessionListeners';
import { createResponseCache } from '../services/responseCache';
import { baseApi } from './baseApi';
import { deviceReducers, privateReducers } from './reducers';
import { rootReducer } from './rootReducer';

/** Increment this, and add a `migrate` step, when a persisted slice changes shape. */
const PERSISTED_STATE_VERSION = 1;

// The token belongs in the keychain, so only the user is written to storage.
const omitToken = createTransform(
  ({ user }) => ({ user }),
  ({ user }) => ({ ...authSlice.getInitialState(), user }),
  { whitelist: ['auth'] },
);

export const createStore = device => {
  const extraArgument = {
    device,
    responseCache: createResponseCache(createAsyncStorage('responses')),
  };
  const listenerMiddleware = createListenerMiddleware({ extra: extraArgument });
  addSessionListeners(listenerMiddleware.startListening);

  const store = configureStore({
    reducer: persistReducer(
      {
        key: 'root',
        version: PERSISTED_STATE_VERSION,
        storage: createAsyncStorage('state'),
        whitelist: [
          'auth',
          ...Object.keys({ ...deviceReducers, ...privateReducers }),
        ],
        transforms: [omitToken],
        // The default timeout would replace slowly loading drafts with empty state.
        timeout: 0,
      },
      rootReducer,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Immer already freezes the state, and both checks walk every cached page.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(baseApi.middleware),
    devTools: __DEV__,
  });

  return { store, persistor: persistStore(store) };
};
