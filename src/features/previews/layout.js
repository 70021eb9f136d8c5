import { i18n } from '../../i18n';

// The trade's nominal foot: a "4 × 2" slab measures 1200 × 600 mm.
const MILLIMETERS_PER_FOOT = 300;
const ROTATION_STEP_DEGREES = 45;

export const SLAB_SIZES = [
  [300, 300],
  [600, 300],
  [600, 600],
  [1200, 600],
  [1800, 900],
  [2400, 1200],
].map(([slabLengthMm, slabWidthMm]) => ({ slabLengthMm, slabWidthMm }));

const convertToFeet = millimeters =>
  Math.round((10 * millimeters) / MILLIMETERS_PER_FOOT) / 10;

export const formatSlabSize = ({ slabLengthMm, slabWidthMm }) =>
  i18n.t('visualizer.layout.feet', {
    length: convertToFeet(slabLengthMm),
    width: convertToFeet(slabWidthMm),
  });

/** Slabs look the same after half a turn. */
export const getNextRotation = rotationDegrees =>
  (rotationDegrees + ROTATION_STEP_DEGREES) % 180;

/** The settings that carry over to the next stone. */
export const getLayout = ({ slabLengthMm, slabWidthMm, rotationDegrees }) => ({
  slabLengthMm,
  slabWidthMm,
  rotationDegrees,
});
