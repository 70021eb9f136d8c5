import { Children, createContext, useContext, useMemo } from 'react';
import { Text as NativeText } from 'react-native';
import {
  colors,
  DEVANAGARI_FONT_SIZE_INCREMENT,
  DEVANAGARI_LINE_HEIGHT_RATIO,
  fontFamilies,
  textVariants,
} from '../../constants';
import { hasDevanagari } from '../../utils';

const MAX_FONT_SCALE = 1.6;

const ParentTextContext = createContext(null);

/** Montserrat has no Devanagari glyphs, so the font follows `content`, not the app language. */
export const getFontFamily = (content, weight) =>
  fontFamilies[hasDevanagari(content) ? 'devanagari' : 'latin'][weight];

/** A nested Text inherits `variant` and `color` from its parent. */
export const Text = ({
  variant,
  weight,
  color,
  align,
  style,
  children,
  ...props
}) => {
  const parent = useContext(ParentTextContext);
  const resolved = useMemo(
    () => ({
      variant: variant ?? parent?.variant ?? 'body',
      color: color ?? parent?.color ?? colors.text,
    }),
    [variant, color, parent],
  );
  const {
    fontSize,
    lineHeight,
    weight: defaultWeight,
  } = textVariants[resolved.variant];
  const content = Children.toArray(children)
    .filter(child => typeof child === 'string')
    .join('');
  const isDevanagari = hasDevanagari(content);
  const textStyle = {
    color: resolved.color,
    fontFamily: getFontFamily(content, weight ?? defaultWeight),
    fontSize: fontSize + (isDevanagari ? DEVANAGARI_FONT_SIZE_INCREMENT : 0),
    // On a phone, a nested line height would replace that of the whole line.
    ...(!parent && {
      lineHeight: isDevanagari
        ? Math.round(fontSize * DEVANAGARI_LINE_HEIGHT_RATIO)
        : lineHeight,
    }),
    textAlign: align,
  };

  return (
    <ParentTextContext.Provider value={resolved}>
      <NativeText
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[textStyle, style]}
        {...props}
      >
        {children}
      </NativeText>
    </ParentTextContext.Provider>
  );
};
