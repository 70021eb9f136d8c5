import { useConnectivitySync } from '../../features/connectivity/useConnectivitySync';
import { useLanguageSync } from '../../features/preferences/useLanguageSync';

/** Runs the hooks that are active for as long as the app is. */
export const AppServices = () => {
  useConnectivitySync();
  useLanguageSync();
  return null;
};
