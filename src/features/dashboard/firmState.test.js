import { getFirmState } from './firmState';

test.each([
  [{ status: 'pending_verification', isApproved: false }, 'pending'],
  [{ status: 'pending_verification', isApproved: true }, 'changeUnderReview'],
  [{ status: 'verified', rejectReason: null }, 'verified'],
  [{ status: 'verified', rejectReason: 'Name differs' }, 'changeRejected'],
  [{ status: 'rejected', rejectReason: 'Inactive GSTIN' }, 'rejected'],
  [{ status: 'suspended', rejectReason: 'Name differs' }, 'suspended'],
])('the state of %j is %s', (firm, expectedState) => {
  expect(getFirmState(firm)).toBe(expectedState);
});
