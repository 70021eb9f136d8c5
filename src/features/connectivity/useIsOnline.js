import { useSelector } from 'react-redux';
import { selectIsOnline } from './connectivitySlice';

export const useIsOnline = () => useSelector(selectIsOnline);
