import { useSessionSync } from '../../features/auth/useSessionSync';
import { useConnectivitySync } from '../../features/connectivity/useConnectivitySync';
import { useLanguageSync } from '../../features/preferences/useLanguageSync';
import { useSocketSync } from '../../features/realtime/useSocketSync';

/** Runs the hooks that are active for as long as the app is. */
export const AppServices = () => {
  useConnectivitySync();
  useLanguageSync();
  useSessionSync();
  useSocketSync();
  return null;
};
