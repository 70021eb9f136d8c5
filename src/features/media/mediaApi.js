import { api } from '../../store';

const FILE_MISSING_ERROR = { status: 0, code: 'file_missing' };

export const mediaApi = api.injectEndpoints({
  endpoints: build => ({
    // The generated endpoint cannot build a multipart body.
    uploadFile: build.mutation({
      queryFn: async (
        { file, purpose, onProgress },
        { extra },
        _,
        baseQuery,
      ) => {
        const body = new FormData();
        body.append('purpose', purpose);
        try {
          body.append(
            'file',
            await extra.device.mediaPicker.getUploadPart(file),
          );
        } catch {
          return { error: FILE_MISSING_ERROR };
        }
        return baseQuery({
          url: '/media',
          method: 'POST',
          body,
          onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
        });
      },
    }),
  }),
});

/**
 * Creates the action that uploads a picked file. Dispatching it returns a request with `abort()`
 * and `unwrap()`, which resolves to `{key, url, thumbnailUrl}`. `onProgress` receives 0 to 1.
 *
 * @param {{file: object, purpose: string, onProgress?: (progress: number) => void}} upload
 */
export const uploadFile = upload =>
  mediaApi.endpoints.uploadFile.initiate(upload, { track: false });
