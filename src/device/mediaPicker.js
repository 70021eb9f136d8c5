import ImageResizer from '@bam.tech/react-native-image-resizer';
import { exists, mkdir, moveFile, unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PHOTO_DIRECTORY } from './photoDirectory';

/**
 * Serialisable, so a draft can persist it. `uri` outlives an app restart unless
 * the system reclaims the cache directory.
 *
 * @typedef {object} PickedFile
 * @property {string} uri Usable as an `Image` or `VideoPlayer` source.
 * @property {string} name
 * @property {string} type MIME type.
 * @property {number} sizeBytes
 * @property {number} width
 * @property {number} height
 * @property {number} [durationSeconds] Videos only.
 *
 * @typedef {object} PickResult
 * @property {'picked' | 'cancelled' | 'denied' | 'unavailable' | 'failed'} status
 *   `denied`: only the system settings can grant access. `unavailable`: there is
 *   no camera. `failed`: a file could not be decoded.
 * @property {PickedFile[]} files Empty unless `status` is `picked`.
 */

const MAX_PHOTO_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 85;
const MAX_RECORDING_SECONDS = 60;
const IOS_GALLERY_DISMISSAL_MS = 600;
const STATUSES_BY_ERROR_CODE = {
  camera_unavailable: 'unavailable',
  permission: 'denied',
};

// The picker may return HEIC data named ".jpg", so every photo is re-encoded.
// That also applies the EXIF orientation and drops the location tags.
const encodePhoto = async asset => {
  const { path, name, size, width, height } =
    await ImageResizer.createResizedImage(
      asset.uri,
      MAX_PHOTO_EDGE_PIXELS,
      MAX_PHOTO_EDGE_PIXELS,
      'JPEG',
      JPEG_QUALITY,
      0,
      null,
      false,
      { mode: 'contain', onlyScaleDown: true },
    );
  // On iOS the resizer's own outputPath is forced under Documents, which is backed up.
  const storedPath = `${PHOTO_DIRECTORY}/${name}`;
  await mkdir(PHOTO_DIRECTORY);
  await moveFile(path, storedPath);
  return {
    uri: `file://${storedPath}`,
    name,
    type: 'image/jpeg',
    sizeBytes: size,
    width,
    height,
  };
};

const describeVideo = asset => ({
  uri: asset.uri,
  name: asset.fileName,
  type: asset.type,
  sizeBytes: asset.fileSize,
  width: asset.width,
  height: asset.height,
  durationSeconds: asset.duration,
});

// The iOS gallery reports its result while it is still closing, and iOS drops a Modal that is
// presented during that transition.
const waitForDismissal = async source => {
  if (Platform.OS === 'ios' && source === 'gallery') {
    await new Promise(resolve => setTimeout(resolve, IOS_GALLERY_DISMISSAL_MS));
  }
};

const pickFiles = async (source, options, convertAsset) => {
  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  try {
    const { didCancel, errorCode, assets } = await launchPicker(options);
    if (didCancel) {
      return { status: 'cancelled', files: [] };
    }
    if (errorCode) {
      return {
        status: STATUSES_BY_ERROR_CODE[errorCode] ?? 'failed',
        files: [],
      };
    }
    const dismissal = waitForDismissal(source);
    // Older Android galleries ignore selectionLimit. Conversion is sequential
    // because each full-size bitmap takes tens of megabytes.
    const files = [];
    for (const asset of assets.slice(0, options.selectionLimit)) {
      files.push(await convertAsset(asset));
    }
    await dismissal;
    return { status: 'picked', files };
  } catch {
    return { status: 'failed', files: [] };
  }
};

export const mediaPicker = {
  /**
   * Returns upright JPEG files of at most 2048 px. Never rejects.
   *
   * @param {{source: 'camera' | 'gallery', limit?: number}} options
   * @returns {Promise<PickResult>}
   */
  pickPhotos: ({ source, limit = 1 }) =>
    pickFiles(
      source,
      { mediaType: 'photo', selectionLimit: limit },
      encodePhoto,
    ),

  /**
   * Never rejects. The caller checks type, duration and size, which a gallery
   * does not limit.
   *
   * @param {{source: 'camera' | 'gallery'}} options
   * @returns {Promise<PickResult>}
   */
  pickVideo: ({ source }) =>
    pickFiles(
      source,
      {
        mediaType: 'video',
        selectionLimit: 1,
        durationLimit: MAX_RECORDING_SECONDS,
        formatAsMp4: true,
      },
      describeVideo,
    ),

  /**
   * Returns the value for `formData.append('file', part)`. Rejects if the file
   * no longer exists.
   *
   * @param {PickedFile} file
   */
  getUploadPart: async ({ uri, name, type }) => {
    if (uri.startsWith('file://') && !(await exists(decodeURI(uri)))) {
      throw new Error(`The picked file ${uri} no longer exists`);
    }
    return { uri, name, type };
  },

  /** Deletes the photos that `pickPhotos` stored. */
  deletePhotos: async () => {
    if (await exists(PHOTO_DIRECTORY)) {
      await unlink(PHOTO_DIRECTORY);
    }
  },
};
