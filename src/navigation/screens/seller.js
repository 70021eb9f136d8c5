import { EditProfileScreen } from '../../screens/Seller/Profile/EditProfileScreen';
import { OnboardingScreen } from '../../screens/Seller/Profile/OnboardingScreen';
import { ROUTES } from '../routes';

export const sellerScreens = [
  { name: ROUTES.SellerOnboarding, component: OnboardingScreen },
  { name: ROUTES.EditProfile, component: EditProfileScreen },
];
