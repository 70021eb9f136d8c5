import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { Image } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { signedOut } from '../../src/features/auth/authSlice';
import {
  createPickedFile,
  createTestApi,
  createTestDevice,
  navigate,
  renderApp,
  startTestServer,
  testApi,
  createPhoneNumber,
} from '../support';
import { pressButton, signInThroughApp } from '../support/actions';
import {
  generatePreview,
  generateSavedPreview,
  readRoomPhoto,
} from '../support/previewFixtures';

const STAGE_LAYOUT = { width: 448, height: 600 };

const createProduct = async () =>
  testApi.createListing(await testApi.createSeller());

const pickNextPhoto = async (device, fileOptions) =>
  device.mediaPicker.pickPhotos.mockResolvedValueOnce({
    status: 'picked',
    files: [await createPickedFile(fileOptions)],
  });

const listPreviews = async user =>
  (await testApi.get('/me/previews?includeUnsaved=true', user)).items;

const waitForNewestPreview = (user, expectedFields) =>
  waitFor(async () =>
    expect((await listPreviews(user))[0]).toMatchObject(expectedFields),
  );

const waitForResult = async () => {
  await screen.findByRole('slider');
  await screen.findByRole('button', { name: 'Adjust floor', disabled: false });
};

const pickTexture = async () => {
  await pressButton('Stone photo from the gallery');
  await screen.findByText('From your gallery');
};

const layOutStage = async () =>
  fireEvent(await screen.findByTestId('editor-stage'), 'layout', {
    nativeEvent: { layout: STAGE_LAYOUT },
  });

const drag = (gestureId, start, end) =>
  act(async () => {
    const gesture = createGestureController(gestureId);
    gesture.begin(start);
    gesture.activate(start);
    const endEvent = {
      ...end,
      translationX: end.x - start.x,
      translationY: end.y - start.y,
    };
    gesture.update(endEvent);
    gesture.end(endEvent);
  });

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

describe('with a fake generator', () => {
  let server;
  afterEach(() => server.stop());

  test('two saved previews of an uploaded room open side by side in Compare', async () => {
    server = await startTestServer(['--preview-generator', 'fixed']);
    const user = await createTestApi(server.apiUrl).createUser();
    const { device } = await renderApp({
      user,
      apiUrl: server.apiUrl,
      route: ['Visualize'],
    });

    await pickNextPhoto(device, { bytes: readRoomPhoto('bedroom') });
    await pressButton('Room photo from the gallery');
    await screen.findByRole('radio', { name: 'Your room 1', checked: true });
    await pickTexture();
    await pressButton('Generate');
    await waitForResult();
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Saved' });

    await pressButton('Stone photo from the gallery');
    await pressButton('Generate');
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Saved' });

    await navigate('MyPreviews');
    await pressButton('Compare');
    await userEvent.press(screen.getAllByRole('checkbox')[0]);
    await userEvent.press(screen.getAllByRole('checkbox')[1]);
    await pressButton('Compare 2');

    expect(
      await screen.findAllByRole('button', {
        name: 'View Your texture full screen',
      }),
    ).toHaveLength(2);
  });

  test('a generation that times out shows as failed, and Retry starts it again', async () => {
    server = await startTestServer([
      '--preview-generator',
      'timeout',
      '--preview-timeout-seconds',
      '3',
    ]);
    const user = await createTestApi(server.apiUrl).createUser();
    await renderApp({ user, apiUrl: server.apiUrl, route: ['Visualize'] });

    await pickTexture();
    await pressButton('Generate');
    await screen.findByText('Preview failed');
    await screen.findByText('10 left today');
    await pressButton('Retry');

    expect(
      await screen.findByRole('progressbar', { name: 'Laying the stone…' }),
    ).toBeOnTheScreen();
  });
});

test('a product is previewed after sign-in, with its own image', async () => {
  const listing = await createProduct();
  await renderApp({ route: ['ListingDetail', { listingId: listing.id }] });

  await pressButton('See it in my room');
  await screen.findByText("Use this product's image");
  await pressButton('Generate');
  await signInThroughApp(createPhoneNumber());
  await waitForResult();

  expect(
    screen.getByRole('radio', { name: listing.title, checked: true }),
  ).toBeOnTheScreen();
});

test('no photo is uploaded before Generate', async () => {
  const { device } = await renderApp({
    user: await testApi.createUser(),
    route: ['Visualize'],
  });

  await pressButton('Take a room photo with the camera');
  await screen.findByRole('radio', { name: 'Your room 1' });
  await pickTexture();

  expect(device.mediaPicker.getUploadPart).not.toHaveBeenCalled();
});

test('signing out discards a picked room', async () => {
  const { store } = await renderApp({
    user: await testApi.createUser(),
    route: ['Visualize'],
  });
  await pressButton('Room photo from the gallery');
  await screen.findByRole('radio', { name: 'Your room 1' });

  await act(async () => store.dispatch(signedOut()));

  expect(
    await screen.findByRole('radio', {
      name: 'Sample living room',
      checked: true,
    }),
  ).toBeOnTheScreen();
});

test('Generate is disabled once the ten generations are used', async () => {
  const user = await testApi.createUser();
  const { key } = await testApi.uploadImage(user, 'texture');
  for (let index = 0; index < 10; index += 1) {
    await testApi.post('/previews', user, {
      sampleRoom: 'kitchen',
      textureImageKey: key,
    });
  }

  await renderApp({ user, route: ['Visualize'] });

  await screen.findByText(/You have used today's previews/);
  expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
});

test('a room under 512 pixels is refused on the device', async () => {
  const device = createTestDevice();
  await pickNextPhoto(device, { width: 900, height: 511 });
  await renderApp({ device, route: ['Visualize'] });

  await pressButton('Room photo from the gallery');

  expect(await screen.findByText(/at least 512 pixels/)).toBeOnTheScreen();
  expect(
    screen.queryByRole('radio', { name: 'Your room 1' }),
  ).not.toBeOnTheScreen();
});

test('a shortlisted stone is offered first', async () => {
  const listing = await createProduct();
  await createProduct();
  const user = await testApi.createUser();
  await testApi.patch('/me/shortlist', user, {
    addedIds: [listing.id],
    removedIds: [],
  });

  await renderApp({ user, route: ['Visualize'] });

  expect(
    await screen.findByRole('radio', { name: listing.title, checked: true }),
  ).toBeOnTheScreen();
});

test('dragging a corner crops the texture', async () => {
  jest
    .spyOn(Image, 'getSize')
    .mockImplementation((url, onSuccess) => onSuccess(320, 240));
  const user = await testApi.createUser();
  await renderApp({ user, route: ['Visualize'] });
  await pickTexture();

  await pressButton('Crop to the stone');
  await layOutStage();
  // The image is drawn at 400 by 300, inside a margin of 24.
  await drag('crop-pan', { x: 24, y: 24 }, { x: 124, y: 174 });
  await pressButton('Done');
  await pressButton('Generate');

  await waitForNewestPreview(user, {
    textureCrop: { x: 0.25, y: 0.5, width: 0.75, height: 0.5 },
  });
});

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
  await drag('brush-pan', { x: 112, y: 252 }, { x: 224, y: 252 });
  await drag('brush-pan', { x: 10, y: 10 }, { x: 90, y: 90 });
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
