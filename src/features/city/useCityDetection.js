import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useDevice } from '../../components/providers/DeviceContext';
import { cityDetected, selectIsCityChosen } from './citySlice';
import { locateCity } from './locateCity';

/** Until a city is chosen, takes it from the device if location permission is already granted. */
export const useCityDetection = () => {
  const dispatch = useDispatch();
  const { location } = useDevice();
  const isCityChosen = useSelector(selectIsCityChosen);

  useEffect(() => {
    if (!isCityChosen) {
      locateCity(location, { shouldPrompt: false }).then(
        ({ city }) => city && dispatch(cityDetected(city.id)),
      );
    }
  }, [dispatch, isCityChosen, location]);
};
