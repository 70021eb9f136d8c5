import { mediaPicker } from './mediaPicker';
import { SafeAreaProvider } from './SafeAreaProvider';
import { VideoPlayer } from './VideoPlayer';

const TOKEN_KEY = 'shila.token';

const copyText = text => navigator.clipboard.writeText(text);

const connectivity = {
  subscribe: listener => {
    const subscription = new AbortController();
    const options = { signal: subscription.signal };
    window.addEventListener('online', () => listener(true), options);
    window.addEventListener('offline', () => listener(false), options);
    return () => subscription.abort();
  },
};

const location = {
  getCurrentPosition: async ({ shouldPrompt = true } = {}) => {
    const { state } = await navigator.permissions.query({
      name: 'geolocation',
    });
    if (!shouldPrompt && state !== 'granted') {
      return { status: 'denied' };
    }
    return new Promise(resolve => {
      navigator.geolocation.getCurrentPosition(
        ({ coords: { latitude, longitude } }) =>
          resolve({ status: 'granted', latitude, longitude }),
        error =>
          resolve({
            status:
              error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable',
          }),
        { timeout: 15_000 },
      );
    });
  },
};

// A desktop browser has no share sheet, so the content opens in a new tab.
const openInNewTab = async url => {
  window.open(url, '_blank', 'noopener');
  return { status: 'shared' };
};

/** Browser stand-ins with the interfaces of src/device. */
export const createBrowserDevice = () => ({
  clipboard: { copyText },
  connectivity,
  locale: {
    getLanguages: () => navigator.languages.map(tag => tag.split('-')[0]),
  },
  location,
  mediaPicker,
  share: {
    shareLink: ({ url }) => openInNewTab(url),
    shareImage: ({ imageUrl }) => openInNewTab(imageUrl),
  },
  smsCode: { subscribe: () => () => {} },
  tokenStore: {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    writeToken: async token => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  SafeAreaProvider,
  VideoPlayer,
});
