import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/modals';
import { useDevice } from '../../components/providers/DeviceContext';

/**
 * Returns `pickMedia({kind, source, limit})`, which resolves to the picked files. If the picker
 * fails, it shows the cause and resolves to an empty list.
 */
export const usePickMedia = () => {
  const { t } = useTranslation();
  const { mediaPicker } = useDevice();

  return async ({ kind = 'photo', source, limit = 1 }) => {
    const { status, files } = await (kind === 'video'
      ? mediaPicker.pickVideo({ source })
      : mediaPicker.pickPhotos({ source, limit }));
    if (status !== 'picked' && status !== 'cancelled') {
      showToast(t(`media.picker.${status}`), 'error');
    }
    return files;
  };
};
