import { useDispatch, useSelector } from 'react-redux';
import { useCreateContactEventMutation } from '../../store';
import { isTransientError, useOutbox } from '../connectivity/useOutbox';
import {
  contactEventSettled,
  selectNextContactEvent,
} from './contactQueueSlice';

/** Sends queued contact events in order, and drops those that the server refuses. */
export const useContactSync = () => {
  const dispatch = useDispatch();
  const [createContactEvent] = useCreateContactEventMutation();

  useOutbox(useSelector(selectNextContactEvent), async event => {
    const { error } = await createContactEvent({ newContactEvent: event });
    if (isTransientError(error)) {
      return false;
    }
    dispatch(contactEventSettled(event.id));
    return true;
  });
};
