import { createApi } from '@reduxjs/toolkit/query/react';
import { baseQuery } from './baseQuery';

/** The generated module and each feature inject their endpoints into this API. */
export const baseApi = createApi({
  baseQuery,
  endpoints: () => ({}),
});
