import { showErrorToast } from '../../components/modals';
import { useUpdatePreviewMutation } from './previewsApi';

/** `updatePreview(id, changes)` resolves to whether the server accepted, and shows any error. */
export const usePreviewUpdate = () => {
  const [sendChanges, { isLoading }] = useUpdatePreviewMutation();

  const updatePreview = async (id, previewChanges) => {
    const { error } = await sendChanges({ id, previewChanges });
    if (error) {
      showErrorToast(error);
    }
    return !error;
  };

  return { updatePreview, isUpdating: isLoading };
};
