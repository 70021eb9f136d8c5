import { useListBlocksQuery } from '../../store';
import { useCurrentUser } from '../auth/useCurrentUser';

/** Returns the user's block of the firm, or undefined. */
export const useFirmBlock = firmId => {
  const user = useCurrentUser();
  const { currentData } = useListBlocksQuery({ firmId }, { skip: !user });
  return currentData?.items[0];
};
