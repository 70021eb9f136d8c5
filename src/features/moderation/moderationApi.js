import { api, buildPagedQuery } from '../../store';

const VERIFICATION_TAGS = ['verifications', 'auditLog', 'firms', 'listings'];
const SANCTION_TAGS = [...VERIFICATION_TAGS, 'reports'];

export const {
  useApproveFirmMutation,
  useRejectFirmMutation,
  useResolveReportMutation,
  useUndoActionMutation,
  useGetVerificationPagesInfiniteQuery,
  useGetReportPagesInfiniteQuery,
  useGetAuditEntryPagesInfiniteQuery,
} = api
  .enhanceEndpoints({
    endpoints: {
      approveFirm: { invalidatesTags: VERIFICATION_TAGS },
      rejectFirm: { invalidatesTags: VERIFICATION_TAGS },
      resolveReport: { invalidatesTags: SANCTION_TAGS },
      undoAction: { invalidatesTags: SANCTION_TAGS },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      getVerificationPages: buildPagedQuery(build, {
        url: '/admin/verifications',
        providesTags: ['verifications'],
      }),
      getReportPages: buildPagedQuery(build, {
        url: '/admin/reports',
        providesTags: ['reports'],
      }),
      getAuditEntryPages: buildPagedQuery(build, {
        url: '/admin/audit-log',
        providesTags: ['auditLog'],
      }),
    }),
  });
