import { accountScreens } from './account';
import { adminScreens } from './admin';
import { browseScreens } from './browse';
import { catalogueScreens } from './catalogue';
import { enquiriesScreens } from './enquiries';
import { searchScreens } from './search';
import { sellerScreens } from './seller';
import { visualizerScreens } from './visualizer';

/**
 * Every screen as `{name, component, hasTabBar?, options?, useBadgeCount?}`.
 * A screen named in TABS is a tab; all others are pushed on the root stack.
 */
export const screens = [
  ...accountScreens,
  ...adminScreens,
  ...browseScreens,
  ...catalogueScreens,
  ...enquiriesScreens,
  ...searchScreens,
  ...sellerScreens,
  ...visualizerScreens,
];
