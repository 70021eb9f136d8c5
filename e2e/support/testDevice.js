import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createJpeg } from './fixtures';

const createEmitter = () => {
  const listeners = new Set();
  return {
    emit: value => listeners.forEach(listener => listener(value)),
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};

/** Describes `bytes` as the media picker would. Defaults to a plain JPEG. */
export const createPickedFile = async ({
  bytes,
  width = 640,
  height = 512,
  ...fields
} = {}) => {
  const content = bytes ?? (await createJpeg({ width, height }));
  return {
    uri: `data:;base64,${content.toString('base64')}`,
    name: 'photo.jpg',
    type: 'image/jpeg',
    sizeBytes: content.length,
    width,
    height,
    ...fields,
  };
};

const createConnectivity = () => {
  const emitter = createEmitter();
  let isOnline = true;
  return {
    subscribe: listener => {
      listener(isOnline);
      return emitter.subscribe(listener);
    },
    setOnline: value => {
      isOnline = value;
      emitter.emit(value);
    },
  };
};

const createTokenStore = () => {
  let storedToken = null;
  return {
    readToken: async () => storedToken,
    writeToken: async token => {
      storedToken = token;
    },
    deleteToken: async () => {
      storedToken = null;
    },
  };
};

/** Stand-ins with the interfaces of src/device. Each `jest.fn` can be reprogrammed. */
export const createTestDevice = () => ({
  clipboard: { copyText: jest.fn(async () => {}) },
  connectivity: createConnectivity(),
  locale: { getLanguages: jest.fn(() => ['en']) },
  location: { getCurrentPosition: jest.fn(async () => ({ status: 'denied' })) },
  mediaPicker: {
    pickPhotos: jest.fn(async () => ({
      status: 'picked',
      files: [await createPickedFile()],
    })),
    pickVideo: jest.fn(async () => ({ status: 'cancelled', files: [] })),
    getUploadPart: jest.fn(
      async ({ uri, name, type }) =>
        new File([Buffer.from(uri.split(',')[1], 'base64')], name, { type }),
    ),
    deletePhotos: jest.fn(async () => {}),
  },
  share: {
    shareLink: jest.fn(async () => ({ status: 'shared' })),
    shareImage: jest.fn(async () => ({ status: 'shared' })),
  },
  smsCode: createEmitter(),
  tokenStore: createTokenStore(),
  SafeAreaProvider,
  VideoPlayer: ({ accessibilityLabel }) => (
    <View accessibilityLabel={accessibilityLabel} />
  ),
});
