import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { openSocket } from '../../services/socket';
import { api, refetchAllQueries } from '../../store';
import { selectToken, sessionExpired } from '../auth/authSlice';
import { useIsOnline } from '../connectivity/useIsOnline';
import { useIsForeground } from './useIsForeground';

/** The cache tags that each server event makes stale. */
const TAGS_BY_EVENT = {
  'enquiry:new': ['enquiries'],
  'enquiry:status': ['enquiries'],
  'firm:status': ['account', 'myFirm', 'listings', 'dashboard'],
  'preview:update': ['previews'],
};
const EVENT_TAGS = Object.values(TAGS_BY_EVENT).flat();

/** Keeps one socket open while a user is signed in, online and in the foreground. */
export const useSocketSync = () => {
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const connectedTokenRef = useRef(null);

  useEffect(() => {
    if (!token || !isOnline || !isForeground) {
      return undefined;
    }
    return openSocket({
      token,
      onConnect: () => {
        // Even the first connection follows the first requests, so it may have missed events.
        const isReconnect = connectedTokenRef.current === token;
        connectedTokenRef.current = token;
        dispatch(
          isReconnect
            ? refetchAllQueries()
            : api.util.invalidateTags(EVENT_TAGS),
        );
      },
      onEvent: eventName =>
        dispatch(
          eventName === 'sync'
            ? refetchAllQueries()
            : api.util.invalidateTags(TAGS_BY_EVENT[eventName] ?? []),
        ),
      onUnauthorized: () => dispatch(sessionExpired()),
    });
  }, [dispatch, token, isOnline, isForeground]);
};
