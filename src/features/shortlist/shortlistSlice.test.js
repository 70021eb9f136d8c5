import fc from 'fast-check';
import {
  applyShortlistChanges,
  getSendableChanges,
  shortlistChanged,
  shortlistChangesSettled,
  shortlistSlice,
} from './shortlistSlice';

const createChange = (id, isSaved) =>
  shortlistChanged({ listing: { id }, isSaved });
const reduceActions = actions => actions.reduce(shortlistSlice.reducer, []);

test('settling a change keeps a later change to the same listing', () => {
  const addition = createChange('a', true);
  const removal = createChange('a', false);
  const settlement = shortlistChangesSettled([addition.payload.id]);
  expect(reduceActions([addition, removal, settlement])).toEqual([
    removal.payload,
  ]);
});

test('queued changes give the same list as applying each at once', () => {
  const listingId = fc.constantFrom('a', 'b', 'c', 'd');
  fc.assert(
    fc.property(
      fc.uniqueArray(listingId),
      fc.array(fc.tuple(listingId, fc.boolean())),
      (accountIds, taps) => {
        const expectedIds = taps.reduce(
          (ids, [id, isSaved]) => [
            ...(isSaved ? [id] : []),
            ...ids.filter(other => other !== id),
          ],
          accountIds,
        );
        const listings = applyShortlistChanges(
          accountIds.map(id => ({ id })),
          reduceActions(taps.map(tap => createChange(...tap))),
        );
        expect(listings.map(({ id }) => id)).toEqual(expectedIds);
      },
    ),
    { seed: 1 },
  );
});

describe('with one free entry in the account', () => {
  const accountListings = Array.from({ length: 99 }, (_, index) => ({
    id: `saved-${index}`,
  }));
  const getSendableIds = taps =>
    getSendableChanges(
      accountListings,
      reduceActions(taps.map(tap => createChange(...tap))),
    ).map(change => change.listing.id);

  test('only the oldest addition is sent', () => {
    expect(
      getSendableIds([
        ['a', true],
        ['b', true],
      ]),
    ).toEqual(['a']);
  });

  test('a removal admits a queued addition', () => {
    expect(
      getSendableIds([
        ['a', true],
        ['b', true],
        ['saved-0', false],
      ]),
    ).toEqual(['a', 'b', 'saved-0']);
  });

  test('a listing that the account already has uses no capacity', () => {
    expect(
      getSendableIds([
        ['saved-0', true],
        ['a', true],
      ]),
    ).toEqual(['saved-0', 'a']);
  });
});
