const { randomInt } = require('node:crypto');
const sharp = require('sharp');
const { createApiClient, createPhoneNumber } = require('./apiClient');

const GSTIN_ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ';

const createLetters = length =>
  Array.from({ length }, () => GSTIN_ALPHABET[randomInt(10, 36)]).join('');

/** Appends a random word, so that tests on one database never share a name. */
const createUniqueName = prefix =>
  `${prefix} ${createLetters(1)}${createLetters(6).toLowerCase()}`;

/** Returns a random GSTIN with a valid checksum. The default state is Maharashtra. */
const createGstin = (stateCode = '27') => {
  const prefix = `${stateCode}${createLetters(3)}C${createLetters(1)}${randomInt(1000, 10_000)}${createLetters(1)}1Z`;
  const sum = [...prefix]
    .map(
      (character, index) =>
        GSTIN_ALPHABET.indexOf(character) * ((index % 2) + 1),
    )
    .reduce(
      (total, product) => total + Math.floor(product / 36) + (product % 36),
      0,
    );
  return prefix + GSTIN_ALPHABET[(36 - (sum % 36)) % 36];
};

const createJpeg = ({ width = 640, height = 512 } = {}) =>
  sharp({ create: { width, height, channels: 3, background: '#B8B2A7' } })
    .jpeg()
    .toBuffer();

/** Returns the API client, extended with functions that create fresh records. */
const createTestApi = (apiUrl, readSmsText) => {
  const client = createApiClient(apiUrl, readSmsText);

  /** Resolves to the session of a new user. */
  const createUser = () => client.signIn(createPhoneNumber());

  const uploadImage = async (session, purpose, bytes) => {
    const body = new FormData();
    body.append('purpose', purpose);
    body.append(
      'file',
      new File([bytes ?? (await createJpeg())], 'photo.jpg', {
        type: 'image/jpeg',
      }),
    );
    return client.post('/media', session, body);
  };

  const loadSeller = async session => ({
    token: session.token,
    user: await client.get('/me', session),
    firm: await client.get('/me/firm', session),
  });

  /** Resolves to a session with a `firm` that awaits verification. */
  const createPendingSeller = async firmFields => {
    const session = await createUser();
    await client.post('/firms', session, {
      name: createUniqueName('Stone House'),
      type: 'supplier',
      gstin: createGstin(),
      city: 'pune',
      addressLine: '12 Market Yard Road',
      phone: session.user.phone,
      whatsapp: session.user.phone,
      ...firmFields,
    });
    return loadSeller(session);
  };

  const approveFirm = async ({ id, name, gstin }) =>
    client.post(
      `/admin/verifications/${id}/approve`,
      await client.getDevSession('moderator'),
      { name, gstin },
    );

  const rejectFirm = async ({ id }, reason) =>
    client.post(
      `/admin/verifications/${id}/reject`,
      await client.getDevSession('moderator'),
      { reason },
    );

  /** Resolves to a session with a verified `firm`. */
  const createSeller = async firmFields => {
    const seller = await createPendingSeller(firmFields);
    await approveFirm(seller.firm);
    return loadSeller(seller);
  };

  /** Publishes a granite listing with one photo in the seller's city. */
  const createListing = async (seller, listingFields) =>
    client.post('/listings', seller, {
      kind: 'product',
      categoryId: 'granite',
      title: createUniqueName('Granite'),
      description: 'Polished slabs from one block, ready for dispatch.',
      priceMin: 120,
      priceUnit: 'sqft',
      city: seller.firm.city,
      imageKeys: [(await uploadImage(seller, 'listing')).key],
      status: 'published',
      ...listingFields,
    });

  const createEnquiry = (buyer, listing, enquiryFields) =>
    client.post('/enquiries', buyer, {
      listingId: listing.id,
      message:
        'Please share your best rate with delivery, and photos of the current lot.',
      ...enquiryFields,
    });

  /** Reports `firm` as a new user, and resolves the report by suspending it. */
  const suspendFirm = async (firm, reason) => {
    const report = await client.post('/reports', await createUser(), {
      targetType: 'firm',
      targetId: firm.id,
      reason: 'misleading',
    });
    return client.post(
      `/admin/reports/${report.id}/resolve`,
      await client.getDevSession('moderator'),
      { action: 'suspend_firm', reason },
    );
  };

  return {
    ...client,
    approveFirm,
    createEnquiry,
    createListing,
    createPendingSeller,
    createSeller,
    createUser,
    rejectFirm,
    suspendFirm,
    uploadImage,
  };
};

module.exports = { createGstin, createJpeg, createTestApi, createUniqueName };
