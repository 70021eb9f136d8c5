import { api } from '../../store';

export const { useGetDashboardQuery } = api.enhanceEndpoints({
  endpoints: {
    getDashboard: { providesTags: ['dashboard', 'enquiries', 'listings'] },
  },
});
