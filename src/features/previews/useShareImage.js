import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/modals';
import { useDevice } from '../../components/providers/DeviceContext';
import { resolveMediaUrl } from '../../services/httpClient';

/** Returns `shareImage(url, message)`, which shares the file at `url` and reports a failure. */
export const useShareImage = () => {
  const { t } = useTranslation();
  const { share } = useDevice();

  return async (url, message) => {
    const { status } = await share.shareImage({
      imageUrl: resolveMediaUrl(url),
      message,
    });
    if (status === 'failed') {
      showToast(t('visualizer.share.failed'), 'error');
    }
  };
};
