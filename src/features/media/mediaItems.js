import { v4 as createUuid } from 'uuid';
import { i18n } from '../../i18n';
import { getErrorMessage } from '../../utils';

/**
 * One photo or video in a form. It is serialisable, so a draft can persist it.
 *
 * @typedef {object} MediaItem
 * @property {string} id
 * @property {import('../../device/mediaPicker').PickedFile} [file] Absent if loaded from the server.
 * @property {string} [key] Set, with `url` and `thumbnailUrl`, once the file is stored.
 * @property {import('../../services/httpClient').ApiError} [error] Why the last upload failed.
 */

const MEBIBYTE = 1024 * 1024;
const MAX_PHOTO_BYTES = 10 * MEBIBYTE;
const MAX_VIDEO_BYTES = 100 * MEBIBYTE;
// A camera that is told to stop at 60 s records a few more frames.
const MAX_VIDEO_SECONDS = 60.5;
const FORMAT_CODE_PREFIX = 'format_';

export const createPickedItem = file => ({ id: createUuid(), file });

/** @param {{key: string, url: string, thumbnailUrl?: string}} storedFile */
export const createStoredItem = storedFile => ({
  id: storedFile.key,
  ...storedFile,
});

export const isUploadPending = item => !item.key && !item.error;

/** A file that the server refused for its size or content would be refused again. */
export const canRetryUpload = item =>
  Boolean(item.error) && ![413, 422].includes(item.error.status);

export const getMediaKeys = items => items.flatMap(item => item.key ?? []);

export const moveItem = (items, fromIndex, toIndex) => {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
};

/** Returns the error that the server would give for `file`, or null. `kind` is `photo` or `video`. */
export const checkPickedFile = (file, kind) => {
  if (kind === 'photo') {
    return file.sizeBytes > MAX_PHOTO_BYTES
      ? { code: 'image_too_large' }
      : null;
  }
  if (file.type !== 'video/mp4') {
    return { code: 'video_not_mp4' };
  }
  if (file.durationSeconds > MAX_VIDEO_SECONDS) {
    return { code: 'video_too_long' };
  }
  return file.sizeBytes > MAX_VIDEO_BYTES ? { code: 'video_too_large' } : null;
};

/** Like `getErrorMessage`, and names the format of a file that is refused for it. */
export const getUploadErrorMessage = error => {
  const fileCode = error.fields?.file;
  if (!fileCode?.startsWith(FORMAT_CODE_PREFIX)) {
    return getErrorMessage(error);
  }
  const format = fileCode.slice(FORMAT_CODE_PREFIX.length).toUpperCase();
  return i18n.t('media.formatRefused', { format });
};

/** Blocks submission while a file is not stored. Returns true or a message. */
export const validateUploads = items => {
  if (items.some(item => item.error)) {
    return i18n.t('media.resolveFailures');
  }
  return items.some(isUploadPending) ? i18n.t('media.waitForUploads') : true;
};
