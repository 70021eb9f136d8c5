import { configure } from '@testing-library/react-native';
import * as ReactNative from 'react-native';
import { closeApp } from './renderApp';

configure({ asyncUtilTimeout: 60_000 });

// React Native's mock leaves this a function.
ReactNative.AppState.currentState = 'active';

// React Native loads its components on first use. With a cold cache that blocks
// the event loop for longer than the timeouts of any request in flight.
const LAZY_EXPORTS = [
  'ActivityIndicator',
  'Animated',
  'FlatList',
  'Image',
  'KeyboardAvoidingView',
  'Modal',
  'Pressable',
  'RefreshControl',
  'ScrollView',
  'StatusBar',
  'Switch',
  'TextInput',
];
LAZY_EXPORTS.forEach(name => ReactNative[name]);

// A phone's HTTP stack retries when the server has closed an idle connection.
// Node's does not, so the app reuses none here.
const nodeFetch = global.fetch;
global.fetch = (input, options) => {
  const request = new Request(input, options);
  request.headers.set('connection', 'close');
  return nodeFetch(request);
};

// A real server answers at any moment, so updates outside act() are expected.
const logError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes('not wrapped in act')) {
    logError(message, ...details);
  }
};

afterEach(closeApp);
