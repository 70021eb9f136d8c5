// Stands in for `react-native` in the preview. It adds the system's text size
// setting, which React Native Web lacks; the screenshot script sets the scale.
import {
  StyleSheet,
  Text as WebText,
  TextInput as WebTextInput,
  useWindowDimensions as useWebWindowDimensions,
} from 'react-native-web';

export * from 'react-native-web';

const fontScale = window.shilaFontScale ?? 1;

const getScaledStyle = ({ style, allowFontScaling, maxFontSizeMultiplier }) => {
  if (fontScale === 1 || allowFontScaling === false) {
    return style;
  }
  const scale = Math.min(fontScale, maxFontSizeMultiplier ?? Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    fontSize && { fontSize: fontSize * scale },
    lineHeight && { lineHeight: lineHeight * scale },
  ];
};

export const Text = props => (
  <WebText {...props} style={getScaledStyle(props)} />
);

export const TextInput = props => (
  <WebTextInput {...props} style={getScaledStyle(props)} />
);
TextInput.State = WebTextInput.State;

export const useWindowDimensions = () => ({
  ...useWebWindowDimensions(),
  fontScale,
});
