const findEnquiryRoute =
  (role, url, predicate) =>
  async ({ api }) => {
    const { items } = await api.get(url, await api.getDevSession(role));
    return ['EnquiryDetail', { enquiryId: items.find(predicate).id }];
  };

const findFormRoute = async ({ api }) => {
  const { items } = await api.get('/listings?category=marble');
  return ['EnquiryForm', { listingId: items[0].id, firmId: items[0].firmId }];
};

const DETAIL_STATES = ['loaded', 'loading', 'error', 'offline', 'long'];

module.exports = [
  { name: 'signed-out', route: ['Enquiries'], states: ['loaded', 'long'] },
  {
    name: 'inbox',
    login: 'seller',
    route: ['Enquiries'],
    requests: /enquiries/,
  },
  { name: 'sent', login: 'buyer', route: ['Enquiries'], requests: /enquiries/ },
  {
    name: 'quote',
    login: 'seller',
    route: findEnquiryRoute(
      'seller',
      '/me/firm/enquiries?status=read',
      Boolean,
    ),
    steps: ({ page, t }) =>
      page.getByRole('button', { name: t('enquiries.quote.open') }).click(),
  },
  {
    name: 'received-detail',
    login: 'seller',
    route: findEnquiryRoute(
      'seller',
      '/me/firm/enquiries?status=read',
      Boolean,
    ),
    requests: /enquiries/,
    states: DETAIL_STATES,
  },
  {
    name: 'sent-detail',
    login: 'buyer',
    route: findEnquiryRoute(
      'buyer',
      '/me/enquiries',
      enquiry => enquiry.quotedPrice,
    ),
    states: ['loaded', 'long'],
  },
  {
    name: 'form',
    login: api => api.createUser(),
    route: findFormRoute,
    requests: /listings/,
    states: DETAIL_STATES,
  },
  { name: 'confirmation', route: ['EnquirySent'], states: ['loaded', 'long'] },
];
