import { showErrorToast } from '../../components/modals';
import { checkPickedFile } from '../media/mediaItems';
import { usePickMedia } from '../media/usePickMedia';

/** Returns `pickPhoto(source)`, which resolves to a photo that the server would accept, or null. */
export const usePickPhoto = () => {
  const pickMedia = usePickMedia();

  return async source => {
    const [file] = await pickMedia({ source });
    const error = file && checkPickedFile(file, 'photo');
    if (error) {
      showErrorToast(error);
    }
    return file && !error ? file : null;
  };
};
