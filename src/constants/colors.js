export const colors = {
  primary: '#143F45',
  primaryDark: '#0F3236',
  primaryLight: '#235A63',
  primaryTint: '#E6F0F1',
  /** Has sufficient contrast only on or under the primary colours. */
  gold: '#D4AF37',

  canvas: '#F8F9FB',
  card: '#FFFFFF',
  divider: '#E5E7EB',
  inputBorder: '#858C99',
  skeleton: '#E9ECEF',

  text: '#1A1A1A',
  textSecondary: '#5B6270',
  textOnPrimary: '#FFFFFF',
  error: '#B91C1C',
  success: '#166534',

  /** The second series of a chart, beside `primaryLight`. */
  chartSecondary: '#5B9DA6',

  backdrop: 'rgba(0, 0, 0, 0.5)',
  imageOverlay: 'rgba(0, 0, 0, 0.68)',
  /** Marks the floor in a room photo; few floors are this colour. */
  floorOverlay: '#1E90FF',
  viewerBackground: '#000000',
  transparent: 'transparent',
};

/** Text and fill pairs for status chips and notices. */
export const tones = {
  green: { text: '#065F46', fill: '#D1FAE5' },
  amber: { text: '#92400E', fill: '#FEF3C7' },
  blue: { text: '#1D4ED8', fill: '#DBEAFE' },
  red: { text: '#991B1B', fill: '#FEE2E2' },
  grey: { text: '#374151', fill: '#E5E7EB' },
  teal: { text: colors.primary, fill: colors.primaryTint },
};

/** One sample colour for each value of a listing's `color`. */
export const stoneSwatches = {
  white: '#F4F2EC',
  black: '#202124',
  grey: '#8E9196',
  beige: '#DCC8A8',
  brown: '#7A5238',
  red: '#A23B2E',
  pink: '#E0A9A0',
  yellow: '#DDB454',
  green: '#3F6B52',
  blue: '#4A6585',
};

export const shadows = {
  card: { boxShadow: '0 2px 6px rgba(0, 0, 0, 0.06)' },
  raised: { boxShadow: '0 3px 8px rgba(0, 0, 0, 0.24)' },
};
