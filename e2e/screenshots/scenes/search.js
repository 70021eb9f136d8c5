const { navigate } = require('../../support/preview');

const getSearchField = ({ page, t }) =>
  page.getByPlaceholder(t('search.placeholder'));

const submitQuery = async (context, query) => {
  await getSearchField(context).fill(query);
  await getSearchField(context).press('Enter');
};

/** Returns steps that choose `cityId`, open Search on `tab` and submit `query`. */
const searchFor =
  (query, { tab, cityId } = {}) =>
  async context => {
    const { page, t } = context;
    if (cityId) {
      await navigate(page, 'CityPicker');
      await page.getByPlaceholder(t('city.searchPlaceholder')).fill(cityId);
      await page.getByRole('radio').first().click();
    }
    await navigate(page, 'Search', { tab });
    await submitQuery(context, query);
  };

const STATIC_STATES = ['loaded', 'long'];

module.exports = [
  { name: 'start', route: ['Search'], states: STATIC_STATES },
  {
    name: 'recent',
    route: ['Search'],
    states: STATIC_STATES,
    steps: async context => {
      for (const query of [
        'kota stone',
        'मकराना',
        'black granite 18mm leather finish for a kitchen',
      ]) {
        await submitQuery(context, query);
      }
      await getSearchField(context).fill('');
    },
  },
  {
    name: 'products',
    requests: /search/,
    states: ['loaded', 'loading', 'empty', 'error', 'offline', 'long'],
    steps: searchFor('makarana', { cityId: 'pune' }),
  },
  { name: 'all-india', steps: searchFor('safed marbal') },
  {
    name: 'named-city',
    steps: searchFor('granite in bangalore', { cityId: 'pune' }),
  },
  { name: 'no-matches', steps: searchFor('xylophone') },
  {
    name: 'firms',
    states: STATIC_STATES,
    steps: searchFor('marbles', { tab: 'firms' }),
  },
  {
    name: 'categories',
    states: STATIC_STATES,
    steps: searchFor('marble cutting', { tab: 'categories' }),
  },
];
