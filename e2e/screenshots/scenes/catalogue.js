const path = require('node:path');

const STONE_DIRECTORY = path.join(
  __dirname,
  '../../../src/assets/images/categories',
);

const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).last();

const createEditorRoute =
  paramName =>
  async ({ api }) => {
    const seller = await api.getDevSession('seller');
    const { items } = await api.get(
      '/me/firm/listings?status=published',
      seller,
    );
    return ['ListingEditor', { [paramName]: items[0].id }];
  };

const selectAll = async ({ page, t }) => {
  await getButton(page, t('catalogue.select')).click();
  await getButton(page, t('catalogue.selectAll')).click();
  await getButton(page, t('catalogue.selectNone')).waitFor();
};

const pickPhotos = async ({ page, t }, files) => {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, `${t('editor.photos')}: ${t('media.gallery')}`).click();
  await (await fileChooser).setFiles(files);
};

const scrollTo =
  labelKey =>
  ({ page, t }) =>
    page
      .getByText(t(labelKey), { exact: true })
      .last()
      .evaluate(element => element.scrollIntoView({ container: 'nearest' }));

const catalogue = { login: 'seller', route: ['Catalogue'] };
const newEditor = { login: 'seller', route: ['ListingEditor'] };
const editor = { login: 'seller', route: createEditorRoute('listingId') };
const STATIC_STATES = ['loaded', 'long'];

module.exports = [
  { ...catalogue, name: 'list', requests: /me\/firm\/listings/ },
  { ...catalogue, name: 'selection', states: STATIC_STATES, steps: selectAll },
  {
    ...catalogue,
    name: 'prices',
    states: STATIC_STATES,
    steps: async ({ page, t }) => {
      await selectAll({ page, t });
      await getButton(page, t('catalogue.prices')).click();
      await page.getByLabel(t('catalogue.price.size')).fill('5');
    },
  },
  {
    ...editor,
    name: 'editor',
    requests: /listings\//,
    states: ['loaded', 'loading', 'error', 'offline', 'long'],
  },
  {
    ...editor,
    name: 'editor-price',
    states: STATIC_STATES,
    steps: scrollTo('editor.pricing'),
  },
  { ...editor, name: 'editor-details', steps: scrollTo('listing.details') },
  { ...editor, name: 'editor-end', steps: scrollTo('editor.specs') },
  {
    ...editor,
    name: 'editor-preview',
    steps: ({ page, t }) => getButton(page, t('editor.preview')).click(),
  },
  {
    ...editor,
    name: 'editor-duplicate',
    route: createEditorRoute('sourceListingId'),
    states: ['loaded'],
  },
  { ...newEditor, name: 'editor-new', states: STATIC_STATES },
  {
    ...newEditor,
    name: 'editor-pending',
    login: 'pendingSeller',
    states: STATIC_STATES,
  },
  {
    ...newEditor,
    name: 'editor-photos',
    states: STATIC_STATES,
    steps: async ({ page, t }) => {
      const names = ['marble', 'granite', 'slate', 'sandstone'];
      await pickPhotos(
        { page, t },
        names.map(name => path.join(STONE_DIRECTORY, `${name}.jpg`)),
      );
      await getButton(page, t('media.name.photo', { position: 2 })).click();
    },
  },
  {
    ...newEditor,
    name: 'editor-upload-failed',
    steps: async ({ page, t }) => {
      await pickPhotos(
        { page, t },
        {
          name: 'notes.jpg',
          mimeType: 'image/jpeg',
          buffer: Buffer.from('text'),
        },
      );
      await page.getByText(t('errors.format_unsupported')).waitFor();
    },
  },
];
