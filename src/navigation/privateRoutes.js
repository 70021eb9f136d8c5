import { useSelector } from 'react-redux';
import { selectSignOutCount } from '../features/auth/authSlice';
import { ROUTES } from './routes';

/** The screens whose params or component state can hold a user's photos or text. */
const PRIVATE_ROUTES = [
  ROUTES.AdjustFloor,
  ROUTES.AdminAuditLog,
  ROUTES.AdminReports,
  ROUTES.AdminVerifications,
  ROUTES.BlockedList,
  ROUTES.Catalogue,
  ROUTES.ComparePreviews,
  ROUTES.EditProfile,
  ROUTES.EnquiryDetail,
  ROUTES.EnquiryForm,
  ROUTES.ImageViewer,
  ROUTES.ListingEditor,
  ROUTES.ListingPreview,
  ROUTES.MyPreviews,
  ROUTES.NewPreview,
  ROUTES.Preview,
  ROUTES.SellerDashboard,
  ROUTES.SellerOnboarding,
  ROUTES.Visualize,
];

/**
 * Returns `getNavigationKey(routeName)`. Each sign-out changes the key of the private routes, so
 * that the stack closes them and the tab navigator remounts them.
 */
export const useNavigationKeys = () => {
  const signOutCount = useSelector(selectSignOutCount);
  return routeName =>
    PRIVATE_ROUTES.includes(routeName) ? `session-${signOutCount}` : undefined;
};
