import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { getPagedItems, useCountUnreadEnquiriesQuery } from '../../store';
import { useCurrentUser } from '../auth/useCurrentUser';
import { useGetSentEnquiryPagesInfiniteQuery } from './enquiriesApi';
import { responsesSeen, selectSeenUntil } from './seenResponsesSlice';

const getResponseTimes = pages =>
  getPagedItems(pages)
    .filter(enquiry => enquiry.respondedAt)
    .map(enquiry => Date.parse(enquiry.respondedAt));

/** Returns the number of new enquiries in the user's inbox, or 0 without a firm. */
export const useUnreadEnquiryCount = () => {
  const hasFirm = Boolean(useCurrentUser()?.firmId);
  const { currentData } = useCountUnreadEnquiriesQuery(undefined, {
    skip: !hasFirm,
  });
  return currentData?.unreadCount ?? 0;
};

/** Returns the number of recent sent enquiries with a response that this phone has not shown. */
export const useUnseenResponseCount = () => {
  const isSignedIn = Boolean(useCurrentUser());
  const seenUntil = useSelector(selectSeenUntil);
  const { currentData } = useGetSentEnquiryPagesInfiniteQuery(
    {},
    { skip: !isSignedIn },
  );
  return getResponseTimes(currentData).filter(time => time > seenUntil).length;
};

export const useEnquiriesBadgeCount = () =>
  useUnreadEnquiryCount() + useUnseenResponseCount();

/** Marks the responses in `pages` of sent enquiries seen while the calling screen has focus. */
export const useMarkResponsesSeen = pages => {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const latestTime = Math.max(0, ...getResponseTimes(pages));

  useEffect(() => {
    if (isFocused) {
      dispatch(responsesSeen(latestTime));
    }
  }, [dispatch, isFocused, latestTime]);
};
