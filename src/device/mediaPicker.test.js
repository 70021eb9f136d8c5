import ImageResizer from '@bam.tech/react-native-image-resizer';
import { exists } from '@dr.pogodin/react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { mediaPicker } from './mediaPicker';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const SMALL_PHOTO = { uri: 'file:///tmp/small.jpg', width: 800, height: 600 };

beforeEach(() => {
  ImageResizer.createResizedImage.mockResolvedValue({
    path: '/cache/1.JPEG',
    name: '1.JPEG',
    size: 900,
    width: 800,
    height: 600,
  });
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  [{ errorCode: 'others' }, 'failed'],
])('the camera result %j is %s', async (response, status) => {
  launchCamera.mockResolvedValue(response);
  expect(await mediaPicker.pickPhotos({ source: 'camera' })).toEqual({
    status,
    files: [],
  });
});

test('even a small photo is re-encoded and stored in the photo directory', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [SMALL_PHOTO] });

  const { files } = await mediaPicker.pickPhotos({ source: 'gallery' });

  expect(files).toEqual([
    {
      uri: 'file:///cache/photos/1.JPEG',
      name: '1.JPEG',
      type: 'image/jpeg',
      sizeBytes: 900,
      width: 800,
      height: 600,
    },
  ]);
});

test('a photo is scaled down to a long edge of 2048 pixels', async () => {
  launchCamera.mockResolvedValue({ assets: [SMALL_PHOTO] });
  await mediaPicker.pickPhotos({ source: 'camera' });
  const [, maxWidth, maxHeight] = ImageResizer.createResizedImage.mock.lastCall;
  expect([maxWidth, maxHeight]).toEqual([2048, 2048]);
});

test('photos past the limit are dropped', async () => {
  launchImageLibrary.mockResolvedValue({ assets: Array(3).fill(SMALL_PHOTO) });
  const { files } = await mediaPicker.pickPhotos({
    source: 'gallery',
    limit: 2,
  });
  expect(files).toHaveLength(2);
});

test('a photo that cannot be decoded is reported as failed', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [SMALL_PHOTO] });
  ImageResizer.createResizedImage.mockRejectedValue(
    new Error('Error decoding image file'),
  );
  expect(await mediaPicker.pickPhotos({ source: 'gallery' })).toEqual({
    status: 'failed',
    files: [],
  });
});

test('a video carries its duration and size', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///a.mp4', duration: 75, fileSize: 5000 }],
  });
  const { files } = await mediaPicker.pickVideo({ source: 'gallery' });
  expect(files).toMatchObject([{ durationSeconds: 75, sizeBytes: 5000 }]);
});

test('getUploadPart rejects a file that the system has deleted', async () => {
  exists.mockResolvedValue(false);
  await expect(
    mediaPicker.getUploadPart({ uri: 'file:///cache/a.jpg' }),
  ).rejects.toThrow('no longer exists');
});
