import { SearchScreen } from '../../screens/Search/SearchScreen';
import { ROUTES } from '../routes';

export const searchScreens = [
  { name: ROUTES.Search, component: SearchScreen, hasTabBar: true },
];
