const MAX_PHOTO_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.85;

const selectFiles = ({ accept, multiple }) =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });

const describeBlob = (blob, name) => ({
  uri: URL.createObjectURL(blob),
  name,
  type: blob.type,
  sizeBytes: blob.size,
});

const encodePhoto = async file => {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(
    1,
    MAX_PHOTO_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height),
  );
  const width = Math.round(bitmap.width * scale);
  const height = Math.round(bitmap.height * scale);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: JPEG_QUALITY,
  });
  return { ...describeBlob(blob, 'photo.jpg'), width, height };
};

// A format that the browser cannot decode is passed on, for the server to name.
const convertPhoto = file =>
  encodePhoto(file).catch(() => describeBlob(file, file.name));

const describeVideo = file =>
  new Promise((resolve, reject) => {
    const description = describeBlob(file, file.name);
    const video = Object.assign(document.createElement('video'), {
      preload: 'metadata',
      src: description.uri,
    });
    video.addEventListener('error', reject);
    video.addEventListener('loadedmetadata', () =>
      resolve({
        ...description,
        width: video.videoWidth,
        height: video.videoHeight,
        durationSeconds: video.duration,
      }),
    );
  });

const pickFiles = async (accept, limit, convertFile) => {
  const selectedFiles = await selectFiles({ accept, multiple: limit > 1 });
  if (selectedFiles.length === 0) {
    return { status: 'cancelled', files: [] };
  }
  return Promise.all(selectedFiles.slice(0, limit).map(convertFile)).then(
    files => ({ status: 'picked', files }),
    () => ({ status: 'failed', files: [] }),
  );
};

/** Both sources open the file chooser. A picked file lasts until the page reloads. */
export const mediaPicker = {
  pickPhotos: ({ limit = 1 }) => pickFiles('image/*', limit, convertPhoto),
  pickVideo: () => pickFiles('video/mp4', 1, describeVideo),
  getUploadPart: async ({ uri, name, type }) =>
    new File([await (await fetch(uri)).blob()], name, { type }),
  deletePhotos: async () => {},
};
