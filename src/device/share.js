import { downloadFile, mkdir } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { PHOTO_DIRECTORY } from './photoDirectory';

/** @typedef {{status: 'shared' | 'cancelled' | 'failed'}} ShareResult */

const SHARED_IMAGE_PATH = `${PHOTO_DIRECTORY}/shila.jpg`;

const openShareSheet = async options => {
  try {
    const { success } = await Share.open({ ...options, failOnCancel: false });
    return { status: success ? 'shared' : 'cancelled' };
  } catch {
    return { status: 'failed' };
  }
};

const downloadImage = async imageUrl => {
  try {
    await mkdir(PHOTO_DIRECTORY);
    const { statusCode } = await downloadFile({
      fromUrl: imageUrl,
      toFile: SHARED_IMAGE_PATH,
    }).promise;
    return statusCode === 200;
  } catch {
    return false;
  }
};

export const share = {
  /**
   * Never rejects.
   *
   * @param {{url: string, message?: string, title?: string}} content
   * @returns {Promise<ShareResult>}
   */
  shareLink: ({ url, message, title }) =>
    openShareSheet({ url, message, title }),

  /**
   * Downloads the JPEG at the absolute `imageUrl` and shares it as a file, since
   * a signed URL expires. Never rejects.
   *
   * @param {{imageUrl: string, message?: string}} content
   * @returns {Promise<ShareResult>}
   */
  shareImage: async ({ imageUrl, message }) =>
    (await downloadImage(imageUrl))
      ? openShareSheet({
          url: `file://${SHARED_IMAGE_PATH}`,
          type: 'image/jpeg',
          message,
        })
      : { status: 'failed' },
};
