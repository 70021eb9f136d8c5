import { SafeAreaProvider } from 'react-native-safe-area-context';
import { clipboard } from './clipboard';
import { createConnectivity } from './connectivity';
import { locale } from './locale';
import { location } from './location';
import { mediaPicker } from './mediaPicker';
import { share } from './share';
import { smsCode } from './smsCode';
import { tokenStore } from './tokenStore';
import { VideoPlayer } from './VideoPlayer';

/** Returns the phone's adapters. Each module documents its own interface. */
export const createDevice = apiUrl => ({
  clipboard,
  connectivity: createConnectivity(apiUrl),
  locale,
  location,
  mediaPicker,
  share,
  smsCode,
  tokenStore,
  SafeAreaProvider,
  VideoPlayer,
});
