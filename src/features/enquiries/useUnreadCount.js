import { useCountUnreadEnquiriesQuery } from '../../store';
import { useCurrentUser } from '../auth/useCurrentUser';

/** Returns the number of new enquiries in the user's inbox, or 0 without a firm. */
export const useUnreadCount = () => {
  const hasFirm = Boolean(useCurrentUser()?.firmId);
  const { currentData } = useCountUnreadEnquiriesQuery(undefined, {
    skip: !hasFirm,
  });
  return currentData?.unreadCount ?? 0;
};
