import { downloadFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { share } from './share';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
  mkdir: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const LINK = { url: 'https://shila.example/l/1' };
const IMAGE = { imageUrl: 'https://shila.example/media/1.jpg' };

beforeEach(() => Share.open.mockReset().mockResolvedValue({ success: true }));

test('a completed share is shared', async () => {
  expect(await share.shareLink(LINK)).toEqual({ status: 'shared' });
});

test('a dismissed share sheet is cancelled', async () => {
  Share.open.mockResolvedValue({ success: false, dismissedAction: true });
  expect(await share.shareLink(LINK)).toEqual({ status: 'cancelled' });
});

test('a share sheet that cannot open is failed', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));
  expect(await share.shareLink(LINK)).toEqual({ status: 'failed' });
});

test('an image is shared as the downloaded file', async () => {
  downloadFile.mockReturnValue({
    promise: Promise.resolve({ statusCode: 200 }),
  });
  await share.shareImage(IMAGE);
  expect(Share.open.mock.lastCall[0].url).toBe(
    'file:///cache/photos/shila.jpg',
  );
});

test('an image whose URL has expired is failed', async () => {
  downloadFile.mockReturnValue({
    promise: Promise.resolve({ statusCode: 404 }),
  });
  expect(await share.shareImage(IMAGE)).toEqual({ status: 'failed' });
});
