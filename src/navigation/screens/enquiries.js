import { useEnquiriesBadgeCount } from '../../features/enquiries/unreadCounts';
import { DashboardScreen } from '../../screens/Dashboard/DashboardScreen';
import { EnquiriesScreen } from '../../screens/Enquiry/EnquiriesScreen';
import { EnquiryDetailScreen } from '../../screens/Enquiry/EnquiryDetailScreen';
import { EnquiryFormScreen } from '../../screens/Enquiry/EnquiryFormScreen';
import { EnquirySentScreen } from '../../screens/Enquiry/EnquirySentScreen';
import { ShortlistComparisonScreen } from '../../screens/Shortlist/ShortlistComparisonScreen';
import { ShortlistScreen } from '../../screens/Shortlist/ShortlistScreen';
import { ROUTES } from '../routes';

export const enquiriesScreens = [
  {
    name: ROUTES.Enquiries,
    component: EnquiriesScreen,
    useBadgeCount: useEnquiriesBadgeCount,
  },
  { name: ROUTES.EnquiryForm, component: EnquiryFormScreen },
  { name: ROUTES.EnquirySent, component: EnquirySentScreen },
  { name: ROUTES.EnquiryDetail, component: EnquiryDetailScreen },
  { name: ROUTES.SellerDashboard, component: DashboardScreen, hasTabBar: true },
  { name: ROUTES.Shortlist, component: ShortlistScreen },
  { name: ROUTES.ShortlistComparison, component: ShortlistComparisonScreen },
];
