/** Input limits, which match the server's. Lengths count characters. */
export const limits = {
  comparedListings: { minLength: 2, maxLength: 4 },
  displayName: { maxLength: 60 },
  enquiryAmount: { min: 0.01, max: 100000000 },
  enquiryMessage: { minLength: 20, maxLength: 1000 },
  enquiryReply: { maxLength: 1000 },
  listingDescription: { maxLength: 3000 },
  listingTitle: { maxLength: 120 },
  optionQuery: { maxLength: 60 },
  reportNote: { maxLength: 500 },
  searchQuery: { minLength: 2, maxLength: 120 },
  shortlist: { maxLength: 100 },
};
