import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { navigationRef } from '../../navigation/navigationRef';
import { ROUTES } from '../../navigation/routes';
import { useGetMeQuery } from '../../store';
import { selectIsSessionExpired, selectToken, userUpdated } from './authSlice';

const openSignIn = () => navigationRef.navigate(ROUTES.SignIn);

/** Keeps the stored user current, and opens sign-in when the token is refused. */
export const useSessionSync = () => {
  const dispatch = useDispatch();
  const token = useSelector(selectToken);
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const { currentData: user } = useGetMeQuery(undefined, { skip: !token });

  useEffect(() => {
    if (user) {
      dispatch(userUpdated(user));
    }
  }, [dispatch, user]);

  useEffect(() => {
    if (!isSessionExpired) {
      return undefined;
    }
    return navigationRef.isReady()
      ? openSignIn()
      : navigationRef.addListener('ready', openSignIn);
  }, [isSessionExpired]);
};
