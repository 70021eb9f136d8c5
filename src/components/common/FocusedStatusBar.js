import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Applies `barStyle` only while its screen is focused, because tab screens stay mounted. */
export const FocusedStatusBar = ({ barStyle }) =>
  useIsFocused() ? <StatusBar barStyle={barStyle} /> : null;
