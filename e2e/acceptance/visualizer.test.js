import { act, screen, userEvent } from '@testing-library/react-native';
import { Image } from 'react-native';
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
  createProduct,
  performDrag,
  layOutStage,
  pickTexture,
  waitForNewestPreview,
  waitForResult,
} from '../support/previewActions';
import { readRoomPhoto } from '../support/previewFixtures';

const pickNextPhoto = async (device, fileOptions) =>
  device.mediaPicker.pickPhotos.mockResolvedValueOnce({
    status: 'picked',
    files: [await createPickedFile(fileOptions)],
  });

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
  await performDrag('crop-pan', { x: 24, y: 24 }, { x: 124, y: 174 });
  await pressButton('Done');
  await pressButton('Generate');

  await waitForNewestPreview(user, {
    textureCrop: { x: 0.25, y: 0.5, width: 0.75, height: 0.5 },
  });
});
