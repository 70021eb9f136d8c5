const { navigate } = require('../../support/preview');

const findListing = async (api, query) =>
  (await api.get(`/listings?${query}`)).items[0];

const findProduct = api => findListing(api, 'category=marble&city=kishangarh');

const pressButton = (page, name) =>
  page.getByRole('button', { name }).last().click();

/** Returns steps that choose `cityId` in the city picker, then open `route`. */
const openInCity =
  (cityId, ...route) =>
  async ({ page, t }) => {
    await navigate(page, 'CityPicker');
    await page.getByPlaceholder(t('city.searchPlaceholder')).fill(cityId);
    await page.getByRole('radio').first().click();
    if (route.length > 0) {
      await navigate(page, ...route);
    }
  };

const productRoute = async ({ api }) => [
  'ListingDetail',
  { listingId: (await findProduct(api)).id },
];

const LIST_STATES = ['loaded', 'loading', 'empty', 'error', 'offline', 'long'];
const STATIC_STATES = ['loaded', 'long'];

module.exports = [
  { name: 'home', states: LIST_STATES },
  { name: 'home-city', steps: openInCity('pune') },
  {
    name: 'home-city-end',
    states: LIST_STATES,
    steps: async context => {
      await openInCity('pune')(context);
      await context.page
        .getByRole('button', { name: context.t('home.browseAll') })
        .scrollIntoViewIfNeeded();
    },
  },
  { name: 'city-picker', route: ['CityPicker'], states: STATIC_STATES },
  {
    name: 'city-search',
    route: ['CityPicker'],
    steps: ({ page, t }) =>
      page.getByPlaceholder(t('city.searchPlaceholder')).fill('kishan'),
  },
  {
    name: 'city-location-denied',
    route: ['CityPicker'],
    steps: async ({ page, t }) => {
      await page.context().grantPermissions([]);
      await pressButton(page, t('city.useLocation'));
    },
  },
  { name: 'categories', route: ['Categories'], states: STATIC_STATES },
  { name: 'products', route: ['ProductList', { category: 'marble' }] },
  {
    name: 'products-city',
    steps: openInCity('pune', 'ProductList', { category: 'marble' }),
  },
  { name: 'products-empty-city', steps: openInCity('shimla', 'ProductList') },
  {
    name: 'filters',
    states: STATIC_STATES,
    steps: async context => {
      await openInCity('pune', 'ProductList', { category: 'marble' })(context);
      await pressButton(context.page, context.t('products.filters'));
    },
  },
  {
    name: 'sort',
    route: ['ProductList'],
    steps: ({ page, t }) => pressButton(page, t('products.sortTitle')),
  },
  { name: 'product', route: productRoute },
  {
    name: 'product-end',
    route: productRoute,
    states: STATIC_STATES,
    steps: ({ page, t }) =>
      page.getByText(t('listing.similar')).scrollIntoViewIfNeeded(),
  },
  {
    name: 'cost-estimate',
    route: productRoute,
    states: ['loaded', 'offline', 'long'],
    steps: async ({ page, t }) => {
      await pressButton(page, t('listing.estimate.title'));
      await page.getByLabel(t('listing.estimate.area')).fill('1,200');
    },
  },
  {
    name: 'image-viewer',
    route: async ({ api }) => {
      const { images } = await api.get(
        `/listings/${(await findProduct(api)).id}`,
      );
      return [
        'ImageViewer',
        { urls: images.map(image => image.url), initialIndex: 0 },
      ];
    },
    states: ['loaded'],
  },
  { name: 'firms', route: ['Firms'] },
  {
    name: 'firm',
    route: async ({ api }) => [
      'FirmProfile',
      { firmId: (await findProduct(api)).firmId },
    ],
  },
  { name: 'services', route: ['ServiceDirectory'], states: STATIC_STATES },
  {
    name: 'service-providers',
    route: ['ServiceProviders', { category: 'transport' }],
  },
  {
    name: 'service',
    route: async ({ api }) => [
      'ListingDetail',
      { listingId: (await findListing(api, 'kind=service')).id },
    ],
    states: STATIC_STATES,
  },
];
