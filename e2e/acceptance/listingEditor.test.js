import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  createPickedFile,
  createUniqueName,
  navigate,
  renderApp,
  testApi,
} from '../support';
import { chooseCity, pressButton } from '../support/actions';

const openEditor = async (seller, params) => {
  const app = await renderApp({
    user: seller,
    route: ['ListingEditor', params],
  });
  await screen.findByLabelText('Title');
  return app;
};

const replaceText = (label, text) =>
  userEvent.paste(screen.getByLabelText(label), text);

const enterGranite = async title => {
  await replaceText('Title', title);
  await pressButton('Category');
  await userEvent.press(await screen.findByRole('radio', { name: 'Granite' }));
};

const addPhoto = async (position = 1) => {
  await pressButton('Photos: Gallery');
  await screen.findByRole('button', { name: `Photo ${position}` });
  await waitFor(() =>
    expect(screen.queryByLabelText(/^Uploading/)).not.toBeOnTheScreen(),
  );
};

const pickNext = (pickFiles, file) =>
  pickFiles.mockResolvedValueOnce({ status: 'picked', files: [file] });

const waitUntilClosed = () =>
  waitFor(() => expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen());

const getCatalogue = async seller =>
  (await testApi.get('/me/firm/listings', seller)).items;

const uploadKeys = (seller, count) =>
  Promise.all(
    Array.from(
      { length: count },
      async () => (await testApi.uploadImage(seller, 'listing')).key,
    ),
  );

test('check 4: a pending firm cannot publish, and a note says why', async () => {
  await openEditor(await testApi.createPendingSeller());

  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  expect(
    screen.getByText(/publish once your firm's GST is verified/),
  ).toBeOnTheScreen();
});

test('check 5: after approval the dashboard shows Verified, and a new listing appears in its city', async () => {
  const seller = await testApi.createPendingSeller({ city: 'nashik' });
  const title = createUniqueName('Granite');
  await renderApp({ user: seller, route: ['SellerDashboard'] });
  await screen.findByText('Pending verification');

  await testApi.approveFirm(seller.firm);
  await screen.findByText('Verified');
  await pressButton('Add a listing');
  await screen.findByLabelText('Title');
  await enterGranite(title);
  await addPhoto();
  await pressButton('Publish');
  await waitUntilClosed();

  await renderApp();
  await chooseCity('Nashik');
  await navigate('ProductList', { category: 'granite' });
  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('a pending firm saves a text draft', async () => {
  const seller = await testApi.createPendingSeller();
  await openEditor(seller);
  await enterGranite('Tan Brown');
  await replaceText('Price', '₹ १,२००');

  await pressButton('Save draft');

  await waitUntilClosed();
  expect(await getCatalogue(seller)).toMatchObject([
    { title: 'Tan Brown', priceMin: 1200, status: 'draft' },
  ]);
});

test('publishing without a photo names the cause and keeps the form', async () => {
  await openEditor(await testApi.createSeller());
  await enterGranite('Tan Brown');

  await pressButton('Publish');

  await screen.findByText('Add at least one photo to publish.');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tan Brown');
});

test('a draft and its photo survive a restart and are published once', async () => {
  const seller = await testApi.createSeller();
  const app = await openEditor(seller);
  await enterGranite('Steel Grey');
  await addPhoto();
  await waitFor(async () => expect(await getCatalogue(seller)).toHaveLength(1));

  await app.restart({ route: ['ListingEditor'] });
  await screen.findByDisplayValue('Steel Grey');
  await pressButton('Publish');

  await waitUntilClosed();
  expect(await getCatalogue(seller)).toMatchObject([
    { title: 'Steel Grey', status: 'published' },
  ]);
});

test('a photo picked offline uploads on reconnection', async () => {
  const app = await openEditor(await testApi.createSeller());
  await app.setOnline(false);
  await pressButton('Photos: Gallery');
  await screen.findByLabelText(/^Uploading/);

  await app.setOnline(true);

  await waitFor(() =>
    expect(screen.queryByLabelText(/^Uploading/)).not.toBeOnTheScreen(),
  );
  expect(
    screen.queryByRole('button', { name: 'Retry: Photo 1' }),
  ).not.toBeOnTheScreen();
});

test('Publish is disabled while a photo uploads, and a hint says why', async () => {
  const { device } = await openEditor(await testApi.createSeller());
  device.mediaPicker.getUploadPart.mockReturnValueOnce(new Promise(() => {}));

  await pressButton('Photos: Gallery');

  await screen.findByText('Wait for the uploads to finish.');
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('Retry uploads only the photo that failed', async () => {
  const { device } = await openEditor(await testApi.createSeller());
  await addPhoto();
  device.mediaPicker.getUploadPart.mockRejectedValueOnce(new Error('ENOENT'));
  await addPhoto(2);

  await pressButton('Retry: Photo 2');

  await waitFor(() =>
    expect(screen.queryByLabelText(/^(Uploading|Retry)/)).not.toBeOnTheScreen(),
  );
  expect(device.mediaPicker.getUploadPart).toHaveBeenCalledTimes(3);
});

test('a HEIC file named as a JPEG is refused by its format', async () => {
  const { device } = await openEditor(await testApi.createSeller());
  const bytes = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
  pickNext(device.mediaPicker.pickPhotos, await createPickedFile({ bytes }));

  await pressButton('Photos: Gallery');

  expect(await screen.findByText(/in HEIC format/)).toBeOnTheScreen();
});

test('a 61 second video is refused before it is uploaded', async () => {
  const { device } = await openEditor(await testApi.createSeller());
  pickNext(
    device.mediaPicker.pickVideo,
    await createPickedFile({ type: 'video/mp4', durationSeconds: 61 }),
  );

  await pressButton('Videos: Gallery');

  await screen.findByText('This video is longer than 60 seconds.');
  expect(device.mediaPicker.getUploadPart).not.toHaveBeenCalled();
});

test('ten photos replace the pickers with the limit', async () => {
  const seller = await testApi.createSeller();
  const listing = await testApi.createListing(seller, {
    imageKeys: await uploadKeys(seller, 10),
  });

  await openEditor(seller, { listingId: listing.id });

  expect(screen.getByText(/A listing holds 10 photos/)).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: 'Photos: Gallery' }),
  ).not.toBeOnTheScreen();
});

test('Make cover moves a photo to the front', async () => {
  const seller = await testApi.createSeller();
  const imageKeys = await uploadKeys(seller, 3);
  const { id } = await testApi.createListing(seller, { imageKeys });
  await openEditor(seller, { listingId: id });

  await pressButton('Photo 3');
  await pressButton('Make cover');
  await pressButton('Save changes');

  await waitUntilClosed();
  expect((await testApi.get(`/listings/${id}`)).imageKeys).toEqual([
    imageKeys[2],
    imageKeys[0],
    imageKeys[1],
  ]);
});

test('a service is published with its specification rows', async () => {
  const seller = await testApi.createSeller();
  await openEditor(seller);
  await replaceText('Title', 'Hydra crane');
  await userEvent.press(screen.getByRole('radio', { name: 'Service' }));
  await pressButton('Service type');
  await userEvent.press(await screen.findByRole('radio', { name: 'Cranes' }));
  await pressButton('Add a row');
  await replaceText('Row 1 name', 'Capacity');
  await replaceText('Row 1 value', '14 tons');
  await addPhoto();

  await pressButton('Publish');

  await waitUntilClosed();
  const [{ id }] = await getCatalogue(seller);
  expect(await testApi.get(`/listings/${id}`)).toMatchObject({
    kind: 'service',
    priceUnit: 'job',
    specs: [{ key: 'Capacity', value: '14 tons' }],
  });
});

test('the preview shows unsaved values as a buyer would see them', async () => {
  await openEditor(await testApi.createSeller());
  await enterGranite('Tan Brown');

  await pressButton('Preview');

  expect(
    await screen.findByRole('heading', { name: 'Tan Brown' }),
  ).toBeOnTheScreen();
});

test('discarded edits of a published listing reach neither buyers nor the next editor', async () => {
  const seller = await testApi.createSeller();
  const { id, title } = await testApi.createListing(seller);
  await openEditor(seller, { listingId: id });
  await replaceText('Title', createUniqueName('Unsaved'));

  await pressButton('Back');
  await pressButton('Discard');
  await waitUntilClosed();
  await navigate('ListingEditor', { listingId: id });

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(title);
});
