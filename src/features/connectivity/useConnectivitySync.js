import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { useDevice } from '../../components/providers/DeviceContext';
import { refetchAllQueries } from '../../store';
import { connectivityChanged, selectIsOnline } from './connectivitySlice';

/** Mirrors the device's connectivity into the store and refetches on reconnect. */
export const useConnectivitySync = () => {
  const { connectivity } = useDevice();
  const store = useStore();

  useEffect(
    () =>
      connectivity.subscribe(isOnline => {
        if (isOnline === selectIsOnline(store.getState())) {
          return;
        }
        store.dispatch(connectivityChanged(isOnline));
        if (isOnline) {
          store.dispatch(refetchAllQueries());
        }
      }),
    [connectivity, store],
  );
};
