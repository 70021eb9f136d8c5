// Hermes has no crypto.getRandomValues, which uuid requires.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createApp } from './src/createApp';
import { createDevice } from './src/device';

// Babel inlines SHILA_API_URL. The release builds fail unless it is HTTPS.
const apiUrl = process.env.SHILA_API_URL ?? 'http://localhost:8080';
const { App } = createApp({ apiUrl, device: createDevice(apiUrl) });

AppRegistry.registerComponent(appName, () => App);
