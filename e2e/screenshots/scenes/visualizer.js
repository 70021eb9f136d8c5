const { navigate } = require('../../support/preview');
const {
  generateSavedPreview,
  readStonePhoto,
} = require('../../support/previewFixtures');

const STONE_QUERIES = ['color=black', 'color=white', 'color=green'];

let libraryPromise;

/** Creates one user with four saved previews of one room, for all scenes. */
const getLibrary = api => {
  const createLibrary = async () => {
    const session = await api.createUser();
    const previews = [];
    for (const query of STONE_QUERIES) {
      const { items } = await api.get(`/listings?category=marble&${query}`);
      previews.push(
        await generateSavedPreview(api, session, {
          sourceListingId: items[0].id,
        }),
      );
    }
    const { key } = await api.uploadImage(
      session,
      'texture',
      readStonePhoto('classic-travertine'),
    );
    previews.push(
      await generateSavedPreview(api, session, { textureImageKey: key }),
    );
    return { session, previews };
  };
  libraryPromise ??= createLibrary();
  return libraryPromise;
};

const login = async api => (await getLibrary(api)).session;

const openFirstPreview =
  routeName =>
  async ({ api }) => [
    routeName,
    { previewId: (await getLibrary(api)).previews[0].id },
  ];

const pressButton =
  key =>
  ({ page, t }) =>
    page
      .getByRole('button', { name: t(key) })
      .last()
      .click();

/** Shows the first preview with `fields`, for states that pass too quickly to capture. */
const showPreviewAs =
  fields =>
  async ({ page, api }) => {
    const [preview] = (await getLibrary(api)).previews;
    const json = {
      ...preview,
      resultImageUrl: null,
      floorMaskUrl: null,
      savedAt: null,
      ...fields,
    };
    await page.route(`**/previews/${preview.id}`, route =>
      route.fulfill({ json }),
    );
    await navigate(page, 'Preview', { previewId: preview.id });
  };

module.exports = [
  { name: 'visitor', route: ['Visualize'], states: ['loaded'] },
  { name: 'new', login, route: ['Visualize'] },
  {
    name: 'product',
    login,
    route: async ({ api }) => [
      'NewPreview',
      { listingId: (await getLibrary(api)).previews[0].sourceListingId },
    ],
    states: ['loaded', 'loading', 'error'],
  },
  {
    name: 'catalogue',
    login,
    route: ['Visualize'],
    steps: pressButton('visualizer.stone.catalogue'),
  },
  {
    name: 'crop',
    login,
    route: ['Visualize'],
    steps: async context => {
      await pressButton('visualizer.crop.title')(context);
      await pressButton('visualizer.crop.shrink')(context);
    },
  },
  {
    name: 'result',
    login,
    route: openFirstPreview('Preview'),
    states: ['loaded', 'loading', 'error', 'offline', 'long'],
  },
  { name: 'pending', login, steps: showPreviewAs({ status: 'pending' }) },
  {
    name: 'failed',
    login,
    steps: showPreviewAs({ status: 'failed', error: 'generation_timeout' }),
  },
  {
    name: 'mark-floor',
    login,
    steps: showPreviewAs({ status: 'failed', error: 'floor_not_found' }),
  },
  {
    name: 'adjust-floor',
    login,
    route: openFirstPreview('AdjustFloor'),
    states: ['loaded', 'long'],
  },
  {
    name: 'slab-size',
    login,
    route: openFirstPreview('Preview'),
    steps: pressButton('visualizer.layout.slabSize'),
  },
  {
    name: 'selection',
    login,
    route: openFirstPreview('Preview'),
    steps: async context => {
      await context.page
        .getByRole('radio', { name: context.t('visualizer.stone.own') })
        .waitFor();
      await pressButton('visualizer.compare.action')(context);
    },
  },
  { name: 'my-previews', login, route: ['MyPreviews'] },
  {
    name: 'compare',
    login,
    route: async ({ api }) => [
      'ComparePreviews',
      { previewIds: (await getLibrary(api)).previews.map(({ id }) => id) },
    ],
    states: ['loaded', 'loading', 'error', 'long'],
  },
];
