import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { renderApp, testApi } from '../support';
import { pressButton } from '../support/actions';
import {
  createProduct,
  performDrag,
  layOutStage,
  listPreviews,
  waitForNewestPreview,
  waitForResult,
} from '../support/previewActions';
import {
  generatePreview,
  generateSavedPreview,
} from '../support/previewFixtures';

const openPreview = async fields => {
  const user = await testApi.createUser();
  const preview = await generatePreview(testApi, user, fields);
  const app = await renderApp({
    user,
    route: ['Preview', { previewId: preview.id }],
  });
  await waitForResult();
  return { app, preview, user };
};

test('a photo without a floor opens the editor, and marking the floor finishes the preview', async () => {
  const user = await testApi.createUser();
  const room = await testApi.uploadImage(user, 'room');
  const preview = await generatePreview(testApi, user, {
    roomImageKey: room.key,
  });
  await renderApp({ user, route: ['Preview', { previewId: preview.id }] });

  await screen.findByRole('heading', { name: 'Mark the floor' });
  await pressButton('Paint an area of the photo');
  await userEvent.press(
    await screen.findByRole('radio', { name: 'Bottom centre' }),
  );
  await pressButton('Apply');

  expect(await screen.findByRole('slider')).toBeOnTheScreen();
});

test('Undo drops the last stroke before the corrections are applied', async () => {
  const { user } = await openPreview();
  await pressButton('Adjust floor');
  await layOutStage();

  await userEvent.press(screen.getByRole('radio', { name: 'Remove' }));
  await performDrag('brush-pan', { x: 112, y: 252 }, { x: 224, y: 252 });
  await performDrag('brush-pan', { x: 10, y: 10 }, { x: 90, y: 90 });
  await pressButton('Undo');
  await pressButton('Apply');

  await waitForNewestPreview(user, {
    status: 'done',
    strokes: [
      {
        mode: 'remove',
        points: [
          [0.25, 0.75],
          [0.5, 0.75],
        ],
      },
    ],
  });
});

test('the next stone keeps the slab size and rotation', async () => {
  const listing = await createProduct();
  const user = await testApi.createUser();
  await testApi.patch('/me/shortlist', user, {
    addedIds: [listing.id],
    removedIds: [],
  });
  const preview = await generatePreview(testApi, user);
  await renderApp({ user, route: ['Preview', { previewId: preview.id }] });

  await pressButton('Rotate');
  await screen.findByRole('button', { name: 'Rotate · 45°' });
  await pressButton(/Slab size/);
  await userEvent.press(await screen.findByRole('radio', { name: /2 × 2 ft/ }));
  await screen.findByRole('button', {
    name: 'Slab size: 2 × 2 ft',
    disabled: false,
  });
  await userEvent.press(
    await screen.findByRole('radio', { name: listing.title, disabled: false }),
  );

  await waitForNewestPreview(user, {
    sourceListingId: listing.id,
    rotationDegrees: 45,
    slabLengthMm: 600,
    slabWidthMm: 600,
  });
});

test('returning to a stone that was tried uses no generation', async () => {
  const listing = await createProduct();
  const user = await testApi.createUser();
  await generatePreview(testApi, user, { sourceListingId: listing.id });
  const preview = await generatePreview(testApi, user);
  await renderApp({ user, route: ['Preview', { previewId: preview.id }] });

  await userEvent.press(
    await screen.findByRole('radio', { name: listing.title }),
  );
  await screen.findByRole('radio', { name: listing.title, checked: true });

  expect(await listPreviews(user)).toHaveLength(2);
});

test('a screen reader can move the divider', async () => {
  await openPreview();

  fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ now: 55 });
});

test('Share sends the result image', async () => {
  const { app, preview } = await openPreview();

  await pressButton('Share');

  expect(app.device.share.shareImage.mock.calls[0][0].imageUrl).toContain(
    preview.resultImageKey,
  );
});

test('a deleted preview is gone from the server', async () => {
  const { user } = await openPreview();

  await pressButton('Delete preview');
  await pressButton('Delete');

  await waitFor(async () => expect(await listPreviews(user)).toEqual([]));
});

test('comparing from a preview saves the stones tried, with the latest floor', async () => {
  const user = await testApi.createUser();
  await generatePreview(testApi, user);
  const { id } = await generatePreview(testApi, user);
  await testApi.patch(`/previews/${id}`, user, {
    strokes: [{ mode: 'remove', radius: 0.03, points: [[0.5, 0.9]] }],
  });
  await waitForNewestPreview(user, { status: 'done' });
  await renderApp({ user, route: ['Preview', { previewId: id }] });
  await screen.findByRole('radio', { name: 'Your texture', checked: false });

  await pressButton('Compare');
  await pressButton('Save and compare 2');

  const expectedFields = {
    savedAt: expect.any(String),
    isFloorOutdated: false,
  };
  await waitFor(async () =>
    expect(await listPreviews(user)).toMatchObject([
      expectedFields,
      expectedFields,
    ]),
  );
});

describe('Compare', () => {
  const openComparison = async () => {
    const listing = await createProduct();
    const user = await testApi.createUser();
    const previews = [
      await generateSavedPreview(testApi, user, {
        sourceListingId: listing.id,
      }),
      await generateSavedPreview(testApi, user),
    ];
    const app = await renderApp({
      user,
      route: ['ComparePreviews', { previewIds: previews.map(({ id }) => id) }],
    });
    return { app, listing };
  };

  test('links a preview to its product', async () => {
    const { listing } = await openComparison();

    await userEvent.press(
      await screen.findByRole('link', { name: listing.title }),
    );

    expect(await screen.findByText(listing.description)).toBeOnTheScreen();
  });

  test('shares one picture that names the stones in order', async () => {
    const { app, listing } = await openComparison();

    await pressButton('Share');

    await waitFor(() =>
      expect(app.device.share.shareImage).toHaveBeenCalledWith({
        imageUrl: expect.stringContaining('/media/'),
        message: expect.stringContaining(
          `1. ${listing.title}\n2. Your texture`,
        ),
      }),
    );
  });
});
