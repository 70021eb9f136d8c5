/** Route names, each with its params. */
export const ROUTES = {
  Tabs: 'Tabs',
  Home: 'Home',
  Firms: 'Firms',
  Visualize: 'Visualize',
  Enquiries: 'Enquiries', // {tab?}
  Account: 'Account',
  CityPicker: 'CityPicker',
  Categories: 'Categories',
  ProductList: 'ProductList', // {category?, scope?, firmId?}
  ListingDetail: 'ListingDetail', // {listingId}
  ImageViewer: 'ImageViewer', // {urls, initialIndex}
  Search: 'Search',
  FirmProfile: 'FirmProfile', // {firmId}
  ServiceDirectory: 'ServiceDirectory',
  ServiceProviders: 'ServiceProviders', // {category}
  Shortlist: 'Shortlist',
  ShortlistComparison: 'ShortlistComparison', // {listingIds}
  SignIn: 'SignIn',
  VerifyCode: 'VerifyCode', // {phone, resendAfterSeconds}
  EnquiryForm: 'EnquiryForm', // {listingId?, firmId, quantity?, quantityUnit?, message?}
  EnquirySent: 'EnquirySent',
  EnquiryDetail: 'EnquiryDetail', // {enquiryId}
  SellerOnboarding: 'SellerOnboarding',
  SellerDashboard: 'SellerDashboard',
  EditProfile: 'EditProfile',
  Catalogue: 'Catalogue',
  ListingEditor: 'ListingEditor', // {listingId?, sourceListingId?}
  ListingPreview: 'ListingPreview', // {listing}
  AdminVerifications: 'AdminVerifications',
  AdminReports: 'AdminReports',
  AdminAuditLog: 'AdminAuditLog',
  BlockedList: 'BlockedList',
  LegalDocument: 'LegalDocument', // {documentName}
  DeleteAccount: 'DeleteAccount',
  NewPreview: 'NewPreview', // {listingId?}
  Preview: 'Preview', // {previewId}
  AdjustFloor: 'AdjustFloor', // {previewId}
  MyPreviews: 'MyPreviews',
  ComparePreviews: 'ComparePreviews', // {previewIds}
};
