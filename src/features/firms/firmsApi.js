import { api } from '../../store';

export const { useCreateFirmMutation, useUpdateFirmMutation } =
  api.enhanceEndpoints({
    endpoints: {
      createFirm: { invalidatesTags: ['myFirm', 'account'] },
      updateFirm: { invalidatesTags: ['myFirm', 'firms', 'listings'] },
    },
  });
