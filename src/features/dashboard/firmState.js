/** Refines the `status` of GET /me/firm into the states that the dashboard tells apart. */
export const getFirmState = ({ status, isApproved, rejectReason }) => {
  if (status === 'pending_verification') {
    return isApproved ? 'changeUnderReview' : 'pending';
  }
  return status === 'verified' && rejectReason ? 'changeRejected' : status;
};
