import { CityPickerScreen } from '../../screens/City/CityPickerScreen';
import { HomeScreen } from '../../screens/Home/HomeScreen';
import { ROUTES } from '../routes';

export const browseScreens = [
  { name: ROUTES.Home, component: HomeScreen },
  { name: ROUTES.CityPicker, component: CityPickerScreen },
];
