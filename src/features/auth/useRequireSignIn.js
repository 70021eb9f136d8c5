import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { ROUTES } from '../../navigation/routes';
import { useCurrentUser } from './useCurrentUser';

/**
 * Returns `requireSignIn(action)`, which runs `action` now if a user is signed
 * in. Otherwise it opens sign-in, and runs `action` when the calling screen
 * regains focus with a user. `action` receives that user.
 */
export const useRequireSignIn = () => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const user = useCurrentUser();
  const pendingActionRef = useRef(null);

  useEffect(() => {
    if (isFocused) {
      const action = pendingActionRef.current;
      pendingActionRef.current = null;
      if (user) {
        action?.(user);
      }
    }
  }, [isFocused, user]);

  return useCallback(
    action => {
      if (user) {
        action?.(user);
      } else {
        pendingActionRef.current = action;
        navigation.navigate(ROUTES.SignIn);
      }
    },
    [navigation, user],
  );
};
