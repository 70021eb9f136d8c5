import { findNearestCity } from './cities';

/** Resolves to `{city}`, or to `{failure}`: `denied`, `blocked`, `unavailable` or `outOfRange`. */
export const locateCity = async (location, options) => {
  const position = await location.getCurrentPosition(options);
  if (position.status !== 'granted') {
    return { failure: position.status };
  }
  const city = findNearestCity(position);
  return city ? { city } : { failure: 'outOfRange' };
};
