import { getStateFromPath } from '@react-navigation/native';
import { linking } from './linking';
import { ROUTES } from './routes';

const getRoutes = path => getStateFromPath(path, linking.config).routes;

test.each([
  ['listings/42', ROUTES.ListingDetail, { listingId: '42' }],
  ['firms/7', ROUTES.FirmProfile, { firmId: '7' }],
  ['listings?category=marble', ROUTES.ProductList, { category: 'marble' }],
  ['enquiries/new?firmId=7', ROUTES.EnquiryForm, { firmId: '7' }],
  ['previews/compare/1,2', ROUTES.ComparePreviews, { previewIds: ['1', '2'] }],
])('%s opens %s above the tabs', (path, name, params) => {
  expect(getRoutes(path)).toMatchObject([
    { name: ROUTES.Tabs },
    { name, params },
  ]);
});
