// Screens import './routes' and './tabs' directly: this module imports every screen.
export { navigationRef } from './navigationRef';
export { RootNavigator } from './RootNavigator';
export { ROUTES } from './routes';
