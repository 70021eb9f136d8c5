/** Each value is a font's PostScript name and its file name in assets/fonts. */
export const fontFamilies = {
  latin: {
    medium: 'Montserrat-Medium',
    semibold: 'Montserrat-SemiBold',
    bold: 'Montserrat-Bold',
  },
  devanagari: {
    medium: 'NotoSansDevanagari-Medium',
    semibold: 'NotoSansDevanagari-SemiBold',
    bold: 'NotoSansDevanagari-Bold',
  },
};

export const textVariants = {
  display: { fontSize: 24, lineHeight: 30, weight: 'semibold' },
  title: { fontSize: 20, lineHeight: 24, weight: 'semibold' },
  heading: { fontSize: 18, lineHeight: 22, weight: 'semibold' },
  subheading: { fontSize: 16, lineHeight: 20, weight: 'semibold' },
  input: { fontSize: 16, lineHeight: 22, weight: 'medium' },
  body: { fontSize: 14, lineHeight: 20, weight: 'medium' },
  label: { fontSize: 14, lineHeight: 18, weight: 'semibold' },
  caption: { fontSize: 12, lineHeight: 17, weight: 'medium' },
};

/** Devanagari vowel signs extend above and below the Latin line box. */
export const DEVANAGARI_LINE_HEIGHT_RATIO = 1.55;

/** Noto Sans Devanagari looks smaller than Montserrat at the same font size. */
export const DEVANAGARI_FONT_SIZE_INCREMENT = 1;
