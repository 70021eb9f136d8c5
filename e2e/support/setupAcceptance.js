import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { closeApp } from './renderApp';

configure({ asyncUtilTimeout: 60_000 });

// React Native's mock leaves this a function.
AppState.currentState = 'active';

// A real server answers at any moment, so updates outside act() are expected.
const logError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes('not wrapped in act')) {
    logError(message, ...details);
  }
};

afterEach(closeApp);
