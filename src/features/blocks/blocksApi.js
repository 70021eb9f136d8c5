import { api, buildPagedQuery } from '../../store';

const BLOCK_TAGS = ['blocks', 'enquiries', 'dashboard'];

export const {
  useCreateBlockMutation,
  useDeleteBlockMutation,
  useGetBlockPagesInfiniteQuery,
} = api
  .enhanceEndpoints({
    endpoints: {
      createBlock: { invalidatesTags: BLOCK_TAGS },
      deleteBlock: { invalidatesTags: BLOCK_TAGS },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      getBlockPages: buildPagedQuery(build, {
        url: '/me/blocks',
        providesTags: ['blocks'],
      }),
    }),
  });
