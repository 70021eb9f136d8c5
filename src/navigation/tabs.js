import { StackActions } from '@react-navigation/native';
import { ROUTES } from './routes';

export const TABS = [
  { name: ROUTES.Home, icon: 'home-outline', selectedIcon: 'home' },
  {
    name: ROUTES.Firms,
    icon: 'storefront-outline',
    selectedIcon: 'storefront',
  },
  { name: ROUTES.Visualize, icon: 'sofa', isRaised: true },
  {
    name: ROUTES.Enquiries,
    icon: 'message-text-outline',
    selectedIcon: 'message-text',
  },
  { name: ROUTES.Account, icon: 'account-outline', selectedIcon: 'account' },
];

/** Closes all stack screens and selects a tab. `navigate(tabName)` works only from another tab. */
export const navigateToTab = (navigation, tabName, params) =>
  navigation.dispatch(
    StackActions.popTo(ROUTES.Tabs, { screen: tabName, params }),
  );
