import {
  applyChanges,
  canAutosave,
  convertValuesToContent,
  createEmptyValues,
  createPreviewListing,
} from './listingForm';

const FIRM = { name: 'Aravali Stones', type: 'supplier', city: 'pune' };

const createValues = overrides => ({
  ...createEmptyValues(FIRM),
  title: 'Tan Brown',
  categoryId: 'granite',
  ...overrides,
});

test('empty specification rows are not sent', () => {
  const specs = [
    { key: ' ', value: '' },
    { key: 'Origin ', value: 'Ongole' },
  ];

  expect(convertValuesToContent(createValues({ specs })).specs).toEqual([
    { key: 'Origin', value: 'Ongole' },
  ]);
});

test('a service does not send the stone fields typed before the kind changed', () => {
  const values = createValues({ kind: 'service', thicknessMm: 'thick' });

  expect(convertValuesToContent(values).thicknessMm).toBeNull();
});

test('an unreadable price is not autosaved as no price', () => {
  expect(
    canAutosave(convertValuesToContent(createValues({ priceMin: '12a' }))),
  ).toBe(false);
});

test('the preview leaves out an unreadable price', () => {
  expect(
    createPreviewListing(createValues({ priceMin: '12a' }), FIRM).priceMin,
  ).toBeNull();
});

test('restored photos take the current URLs of the stored listing', () => {
  const currentItem = { key: 'a.jpg', url: '/media/a.jpg?expires=2' };
  const changes = { images: [{ key: 'a.jpg', url: '/media/a.jpg?expires=1' }] };

  expect(
    applyChanges(createValues({ images: [currentItem] }), changes).images,
  ).toEqual([currentItem]);
});
