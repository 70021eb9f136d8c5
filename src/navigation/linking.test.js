import { getStateFromPath } from '@react-navigation/native';
import { linking } from './linking';

test.each([
  ['listings/42', 'ListingDetail', { listingId: '42' }],
  ['l/42', 'ListingDetail', { listingId: '42' }],
  ['firms/7', 'FirmProfile', { firmId: '7' }],
  ['f/7', 'FirmProfile', { firmId: '7' }],
])('the path %s opens %s above the tabs', (path, name, params) => {
  expect(getStateFromPath(path, linking.config).routes).toMatchObject([
    { name: 'Tabs' },
    { name, params },
  ]);
});
