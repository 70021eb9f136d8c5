export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  gutter: 16,
  gridGap: 10,
};

export const radii = {
  thumbnail: 8,
  field: 10,
  button: 12,
  tile: 12,
  card: 14,
  banner: 16,
  sheet: 20,
  full: 999,
};

export const sizes = {
  touchTarget: 44,
  control: 48,
  chip: 32,
  header: 56,
  avatar: 40,
  thumbnail: 60,
  uploadThumbnail: 80,
  dialogMaxWidth: 340,
};

export const iconSizes = { xs: 14, sm: 16, md: 20, lg: 24, xl: 32, xxl: 48 };
