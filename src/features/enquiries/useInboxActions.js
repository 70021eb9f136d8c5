import { useCallback } from 'react';
import { useGetMyFirmQuery, useUpdateEnquiryMutation } from '../../store';

/** Returns `isReadOnly`, which is true for a suspended firm, and `markRead(enquiry)`. */
export const useInboxActions = () => {
  const { currentData: firm } = useGetMyFirmQuery();
  const [updateEnquiry] = useUpdateEnquiryMutation();
  const isReadOnly = firm?.status === 'suspended';

  // A failure is not reported: the enquiry stays new, and the next action marks it again.
  const markRead = useCallback(
    ({ id, status }) => {
      if (status === 'new' && !isReadOnly) {
        updateEnquiry({ id, enquiryChanges: { status: 'read' } });
      }
    },
    [isReadOnly, updateEnquiry],
  );

  return { isReadOnly, markRead };
};
