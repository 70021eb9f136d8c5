import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

const INSETS = { top: 30, right: 0, bottom: 16, left: 0 };

/** Reserves a phone's status bar and home indicator, which a browser lacks. */
export const SafeAreaProvider = ({ children }) => {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
};
