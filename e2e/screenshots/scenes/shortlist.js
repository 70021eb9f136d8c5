const listMarbleIds = async (api, limit) => {
  const { items } = await api.get(`/listings?category=marble&limit=${limit}`);
  return items.map(listing => listing.id);
};

const createBuyerWithShortlist = async api => {
  const buyer = await api.createUser();
  await api.patch('/me/shortlist', buyer, {
    addedIds: await listMarbleIds(api, 6),
  });
  return buyer;
};

const createComparisonRoute =
  listingCount =>
  async ({ api }) => [
    'ShortlistComparison',
    { listingIds: await listMarbleIds(api, listingCount) },
  ];

module.exports = [
  {
    name: 'list',
    login: createBuyerWithShortlist,
    route: ['Shortlist'],
    requests: /me\/shortlist/,
  },
  {
    name: 'picker',
    login: createBuyerWithShortlist,
    route: ['Shortlist'],
    steps: async ({ page, t }) => {
      await page.getByRole('button', { name: t('shortlist.compare') }).click();
      await page.getByRole('checkbox').nth(0).click();
      await page.getByRole('checkbox').nth(2).click();
    },
  },
  {
    name: 'compare-two',
    route: createComparisonRoute(2),
    requests: /listings\//,
    states: ['loaded', 'loading', 'error', 'long'],
  },
  { name: 'compare-four', route: createComparisonRoute(4), states: ['loaded'] },
];
