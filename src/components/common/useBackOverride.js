import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `isEnabled`, a back button or swipe calls `onBack` instead of closing the screen. */
export const useBackOverride = (isEnabled, onBack) => {
  const navigation = useNavigation();

  usePreventRemove(isEnabled, ({ data: { action } }) =>
    BACK_ACTION_TYPES.includes(action.type)
      ? onBack()
      : navigation.dispatch(action),
  );
};
