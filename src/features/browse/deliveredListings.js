/** Returns `listings` without `shownListings`, and with those from outside `cityId` first. */
export const pickDeliveredListings = (listings, { cityId, shownListings }) => [
  ...listings.filter(({ city }) => city !== cityId),
  // In a busy city, a whole page of the newest listings can be local.
  ...listings.filter(
    ({ city, id }) =>
      city === cityId && !shownListings.some(shown => shown.id === id),
  ),
];
