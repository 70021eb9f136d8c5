import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { showToast } from '../../components/modals';
import { uploadFile } from '../media/mediaApi';
import { getUploadErrorMessage } from '../media/mediaItems';
import { useCreatePreviewMutation } from './previewsApi';

const createAttempt = input => ({ input, id: createUuid(), keysByPurpose: {} });

/**
 * `generatePreview({room, stone, layout?})` uploads the picked photos and starts a preview. It
 * resolves to the preview, or shows the error and resolves to null. `uploadProgress` is 0 to 1
 * during an upload, and otherwise null.
 */
export const usePreviewGeneration = () => {
  const dispatch = useDispatch();
  const [createPreview] = useCreatePreviewMutation();
  const [isGenerating, setIsGenerating] = useState(false);
  const [uploadProgress, setUploadProgress] = useState(null);
  // Repeating a failed attempt reuses its uploads and its id, so it is charged once.
  const attemptRef = useRef(null);

  const uploadFiles = async (filesByPurpose, keysByPurpose) => {
    const uploads = Object.entries(filesByPurpose).filter(
      ([purpose, file]) => file && !keysByPurpose[purpose],
    );
    for (const [index, [purpose, file]] of uploads.entries()) {
      const onProgress = progress =>
        setUploadProgress((index + progress) / uploads.length);
      onProgress(0);
      const { key } = await dispatch(
        uploadFile({ file, purpose, onProgress }),
      ).unwrap();
      keysByPurpose[purpose] = key;
    }
  };

  const generatePreview = async ({ room, stone, layout }) => {
    const input = JSON.stringify([
      room.id,
      stone.id,
      stone.imageKey,
      stone.crop,
      layout,
    ]);
    if (attemptRef.current?.input !== input) {
      attemptRef.current = createAttempt(input);
    }
    const { id, keysByPurpose } = attemptRef.current;
    setIsGenerating(true);
    try {
      await uploadFiles(
        { room: room.file, texture: stone.file },
        keysByPurpose,
      );
      const preview = await createPreview({
        newPreview: {
          id,
          roomImageKey: keysByPurpose.room ?? room.imageKey,
          sampleRoom: room.sampleRoom,
          textureImageKey: keysByPurpose.texture ?? stone.imageKey,
          sourceListingId: stone.listing?.id,
          textureCrop: stone.crop,
          ...layout,
        },
      }).unwrap();
      attemptRef.current = null;
      return preview;
    } catch (error) {
      showToast(getUploadErrorMessage(error), 'error');
      return null;
    } finally {
      setIsGenerating(false);
      setUploadProgress(null);
    }
  };

  return { generatePreview, isGenerating, uploadProgress };
};
