const { randomUUID } = require('node:crypto');
const { waitUntil } = require('./waitUntil');

const sendEnquiry = (instance, buyer, listing) =>
  instance.post('/enquiries', buyer, {
    listingId: listing.id,
    message: 'Please send your best rate for this stone.',
  });

const createPreview = (instance, buyer, listing, id = randomUUID()) =>
  instance.post('/previews', buyer, {
    id,
    sampleRoom: 'bedroom',
    sourceListingId: listing.id,
  });

/** Resolves to the preview once it is done or failed. */
const waitForPreview = (instance, buyer, id) =>
  waitUntil(`preview ${id} is not pending`, async () => {
    const preview = await instance.get(`/previews/${id}`, buyer);
    return preview.status !== 'pending' && preview;
  });

/** Resolves to the results of `count` concurrent calls of `create(index)`. */
const createMany = (count, create) =>
  Promise.all(Array.from({ length: count }, (_, index) => create(index)));

const fetchStatus = async (instance, url) => {
  const response = await fetch(instance.apiUrl + url);
  await response.arrayBuffer();
  return response.status;
};

module.exports = {
  createMany,
  createPreview,
  fetchStatus,
  sendEnquiry,
  waitForPreview,
};
