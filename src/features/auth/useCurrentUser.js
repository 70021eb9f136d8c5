import { useSelector } from 'react-redux';
import { selectUser } from './authSlice';

/** Returns the signed-in user, as `GET /me` does, or null. */
export const useCurrentUser = () => useSelector(selectUser);
