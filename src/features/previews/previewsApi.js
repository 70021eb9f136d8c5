import { api, buildPagedQuery, fetchExistingResources } from '../../store';

// Shows the response at once; the invalidation then fetches whatever changed since.
const cacheReturnedPreview = async (_, { dispatch, queryFulfilled }) => {
  const response = await queryFulfilled.catch(() => null);
  if (response) {
    const { data } = response;
    dispatch(
      api.util.upsertQueryEntries([
        { endpointName: 'getPreview', arg: { id: data.id }, value: data },
      ]),
    );
  }
};

export const previewsApi = api
  .enhanceEndpoints({
    endpoints: {
      createPreview: { onQueryStarted: cacheReturnedPreview },
      updatePreview: { onQueryStarted: cacheReturnedPreview },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      getSavedPreviewPages: buildPagedQuery(build, {
        url: '/me/previews',
        providesTags: ['previews'],
      }),
      /** Leaves out the previews that were deleted or have no result. */
      getComparedPreviews: build.query({
        queryFn: async (previewIds, _queryApi, _options, baseQuery) => {
          const { data, error } = await fetchExistingResources(
            baseQuery,
            previewIds.map(id => `/previews/${id}`),
          );
          return error
            ? { error }
            : { data: data.filter(preview => preview.resultImageUrl) };
        },
        providesTags: ['previews'],
      }),
    }),
  });

export const {
  useCreatePreviewCollageMutation,
  useCreatePreviewMutation,
  useDeletePreviewMutation,
  useGetComparedPreviewsQuery,
  useGetMyPreviewQuotaQuery,
  useGetPreviewQuery,
  useGetSavedPreviewPagesInfiniteQuery,
  useListMyPreviewRoomsQuery,
  useListMyPreviewsQuery,
  useUpdatePreviewMutation,
} = previewsApi;
