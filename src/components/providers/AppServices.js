import { useSessionSync } from '../../features/auth/useSessionSync';
import { useConnectivitySync } from '../../features/connectivity/useConnectivitySync';
import { useContactSync } from '../../features/contact/useContactSync';
import { useLanguageSync } from '../../features/preferences/useLanguageSync';
import { useSocketSync } from '../../features/realtime/useSocketSync';
import { useShortlistSync } from '../../features/shortlist/useShortlistSync';

/** Runs the hooks that are active for as long as the app is. */
export const AppServices = () => {
  useConnectivitySync();
  useContactSync();
  useLanguageSync();
  useSessionSync();
  useShortlistSync();
  useSocketSync();
  return null;
};
