/** Input limits, which match the server's. Lengths count characters. */
export const limits = {
  displayName: { maxLength: 60 },
  enquiryMessage: { minLength: 20, maxLength: 1000 },
  listingDescription: { maxLength: 3000 },
  listingTitle: { maxLength: 120 },
  optionQuery: { maxLength: 60 },
  reportNote: { maxLength: 500 },
  searchQuery: { minLength: 2, maxLength: 120 },
};
