const fs = require('node:fs');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');
const { SERVER_DIRECTORY } = require('../../dev/settings');

const POLL_INTERVAL_MS = 100;

const getRoomPath = id =>
  path.join(SERVER_DIRECTORY, 'data/sample_rooms', `${id}.jpg`);

/**
 * Resolves to a preview once it is done or failed. `fields` default to a new texture in the
 * sample living room.
 */
const generatePreview = async (api, session, fields = {}) => {
  let preview = await api.post('/previews', session, {
    sampleRoom: fields.roomImageKey ? undefined : 'living-room',
    textureImageKey:
      fields.sourceListingId || fields.textureImageKey
        ? undefined
        : (await api.uploadImage(session, 'texture')).key,
    ...fields,
  });
  while (preview.status === 'pending') {
    await sleep(POLL_INTERVAL_MS);
    preview = await api.get(`/previews/${preview.id}`, session);
  }
  return preview;
};

const generateSavedPreview = async (api, session, fields) => {
  const { id } = await generatePreview(api, session, fields);
  return api.patch(`/previews/${id}`, session, { saved: true });
};

const readRoomPhoto = id => fs.readFileSync(getRoomPath(id));

const readStonePhoto = slug =>
  fs.readFileSync(
    path.join(SERVER_DIRECTORY, 'dev/assets/stones', `${slug}.jpg`),
  );

module.exports = {
  generatePreview,
  generateSavedPreview,
  readRoomPhoto,
  readStonePhoto,
};
