import {
  findCity,
  getCityOption,
  searchCityOptions,
} from '../../features/city/cities';
import { useWatch } from 'react-hook-form';
import { SelectField } from './SelectField';

/** Holds a city id from the bundled list. */
export const CityField = props => {
  const city = findCity(useWatch({ name: props.name, control: props.control }));

  return (
    <SelectField
      options={city ? [getCityOption(city)] : []}
      searchOptions={searchCityOptions}
      {...props}
    />
  );
};
