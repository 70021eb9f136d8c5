import { useSelector } from 'react-redux';
import { selectCityId } from './citySlice';

/** The buyer's city id, or null for all of India. */
export const useCityId = () => useSelector(selectCityId);
