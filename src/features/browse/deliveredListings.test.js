import { pickDeliveredListings } from './deliveredListings';

const SHOWN = { id: 'shown', city: 'pune' };
const LOCAL = { id: 'local', city: 'pune' };
const REMOTE = { id: 'remote', city: 'kishangarh' };
const OPTIONS = { cityId: 'pune', shownListings: [SHOWN] };

test('listings from other cities come first', () => {
  expect(pickDeliveredListings([LOCAL, REMOTE], OPTIONS)).toEqual([
    REMOTE,
    LOCAL,
  ]);
});

test('a page of local listings offers those that are not shown yet', () => {
  expect(pickDeliveredListings([SHOWN, LOCAL], OPTIONS)).toEqual([LOCAL]);
});
