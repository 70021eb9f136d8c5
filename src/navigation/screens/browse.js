import { CityPickerScreen } from '../../screens/City/CityPickerScreen';
import { FirmDirectoryScreen } from '../../screens/Firm/FirmDirectoryScreen';
import { FirmProfileScreen } from '../../screens/Firm/FirmProfileScreen';
import { CategoriesScreen } from '../../screens/Home/CategoriesScreen';
import { HomeScreen } from '../../screens/Home/HomeScreen';
import { ImageViewerScreen } from '../../screens/Listing/ImageViewerScreen';
import { ListingDetailScreen } from '../../screens/Listing/ListingDetailScreen';
import { ProductListScreen } from '../../screens/Listing/ProductListScreen';
import { ServiceDirectoryScreen } from '../../screens/Services/ServiceDirectoryScreen';
import { ServiceProvidersScreen } from '../../screens/Services/ServiceProvidersScreen';
import { ROUTES } from '../routes';

export const browseScreens = [
  { name: ROUTES.Home, component: HomeScreen },
  { name: ROUTES.Firms, component: FirmDirectoryScreen },
  { name: ROUTES.CityPicker, component: CityPickerScreen },
  { name: ROUTES.Categories, component: CategoriesScreen, hasTabBar: true },
  { name: ROUTES.ProductList, component: ProductListScreen, hasTabBar: true },
  { name: ROUTES.ListingDetail, component: ListingDetailScreen },
  {
    name: ROUTES.ImageViewer,
    component: ImageViewerScreen,
    options: { animation: 'fade', gestureEnabled: false },
  },
  { name: ROUTES.FirmProfile, component: FirmProfileScreen },
  {
    name: ROUTES.ServiceDirectory,
    component: ServiceDirectoryScreen,
    hasTabBar: true,
  },
  {
    name: ROUTES.ServiceProviders,
    component: ServiceProvidersScreen,
    hasTabBar: true,
  },
];
