import { api, buildPagedQuery } from '../../store';

export const enquiriesApi = api
  .enhanceEndpoints({
    endpoints: {
      // The first enquiry also saves the buyer's name.
      createEnquiry: { invalidatesTags: ['enquiries', 'account'] },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      getSentEnquiryPages: buildPagedQuery(build, {
        url: '/me/enquiries',
        providesTags: ['enquiries'],
      }),
      getReceivedEnquiryPages: buildPagedQuery(build, {
        url: '/me/firm/enquiries',
        providesTags: ['enquiries'],
      }),
    }),
  });

export const {
  useCreateEnquiryMutation,
  useGetReceivedEnquiryPagesInfiniteQuery,
  useGetSentEnquiryPagesInfiniteQuery,
} = enquiriesApi;
