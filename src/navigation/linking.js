import { ROUTES } from './routes';

const createListPath = (path, paramName) => ({
  path,
  parse: { [paramName]: value => value.split(',') },
  stringify: { [paramName]: values => values.join(',') },
});

/** Params that are absent from a path are read from the query string. */
export const linking = {
  // The native projects name the one HTTPS host whose links reach the app.
  prefixes: ['shila://', 'https://*'],
  config: {
    // Keeps the tabs under a linked screen, so that its back button has a destination.
    initialRouteName: ROUTES.Tabs,
    screens: {
      [ROUTES.Tabs]: {
        screens: {
          [ROUTES.Home]: '',
          [ROUTES.Firms]: 'firms',
          [ROUTES.Visualize]: 'visualize',
          [ROUTES.Enquiries]: 'enquiries',
          [ROUTES.Account]: 'account',
        },
      },
      [ROUTES.CityPicker]: 'city',
      [ROUTES.Categories]: 'categories',
      [ROUTES.ProductList]: 'listings',
      [ROUTES.ListingDetail]: {
        path: 'listings/:listingId',
        alias: ['l/:listingId'],
      },
      [ROUTES.Search]: 'search',
      [ROUTES.FirmProfile]: { path: 'firms/:firmId', alias: ['f/:firmId'] },
      [ROUTES.ServiceDirectory]: 'services',
      [ROUTES.ServiceProviders]: 'services/:category',
      [ROUTES.Shortlist]: 'shortlist',
      [ROUTES.ShortlistComparison]: createListPath(
        'shortlist/compare/:listingIds',
        'listingIds',
      ),
      [ROUTES.SignIn]: 'sign-in',
      [ROUTES.EnquiryForm]: 'enquiries/new',
      [ROUTES.EnquirySent]: 'enquiries/sent',
      [ROUTES.EnquiryDetail]: 'enquiries/:enquiryId',
      [ROUTES.SellerOnboarding]: 'seller/onboarding',
      [ROUTES.SellerDashboard]: 'seller',
      [ROUTES.EditProfile]: 'seller/profile',
      [ROUTES.Catalogue]: 'seller/catalogue',
      [ROUTES.ListingEditor]: 'seller/editor/:listingId?',
      [ROUTES.AdminVerifications]: 'admin/verifications',
      [ROUTES.AdminReports]: 'admin/reports',
      [ROUTES.AdminAuditLog]: 'admin/audit-log',
      [ROUTES.BlockedList]: 'account/blocked',
      [ROUTES.LegalDocument]: 'account/legal/:documentName',
      [ROUTES.DeleteAccount]: 'account/delete',
      [ROUTES.NewPreview]: 'previews/new',
      [ROUTES.MyPreviews]: 'previews',
      [ROUTES.ComparePreviews]: createListPath(
        'previews/compare/:previewIds',
        'previewIds',
      ),
      [ROUTES.Preview]: 'previews/:previewId',
      [ROUTES.AdjustFloor]: 'previews/:previewId/floor',
    },
  },
};
