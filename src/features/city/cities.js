import cities from '../../assets/cities.json';
import { GST_STATE_CODES } from '../../constants';
import { i18n } from '../../i18n';
import { getEnumOptions, normalizeSearchText } from '../../utils';

const EARTH_RADIUS_KM = 6371;
const MAX_MATCH_DISTANCE_KM = 200;
const URBAN_POPULATION_PER_KM2 = 10000;

const citiesById = new Map(cities.map(city => [city.id, city]));

let searchIndex;

const getSearchIndex = () => {
  searchIndex ??= cities.map(city => ({
    city,
    names: [city.name, city.nameHi, ...city.aliases]
      .filter(Boolean)
      .map(normalizeSearchText),
  }));
  return searchIndex;
};

export const findCity = cityId => citiesById.get(cityId);

/** The name of the city in the app language. */
export const getCityName = cityId => {
  const city = findCity(cityId);
  return (i18n.language === 'hi' && city?.nameHi) || (city?.name ?? cityId);
};

/** A list option whose description has the state and, for a namesake, the district. */
export const getCityOption = city => ({
  value: city.id,
  label: getCityName(city.id),
  description: [city.district, i18n.t(`enums.state.${city.stateCode}`)]
    .filter(Boolean)
    .join(', '),
});

/** The states and union territories in alphabetical order. */
export const getStateOptions = () =>
  getEnumOptions('state', GST_STATE_CODES).sort((first, second) =>
    first.label.localeCompare(second.label, i18n.language),
  );

// Ordered from the best match to the weakest.
const NAME_MATCHERS = [
  (name, query) => name === query,
  (name, query) => name.startsWith(query),
  (name, query) => query.startsWith(`${name} `),
  (name, query) => name.includes(query),
];

/** Matches English, Hindi and former names. Equal matches keep the list's population order. */
export const searchCities = query => {
  const normalizedQuery = normalizeSearchText(query);
  const matches = NAME_MATCHERS.flatMap(isMatch =>
    getSearchIndex().filter(({ names }) =>
      names.some(name => isMatch(name, normalizedQuery)),
    ),
  );
  return [...new Set(matches)].map(({ city }) => city);
};

export const searchCityOptions = query =>
  searchCities(query).map(getCityOption);

/** Like `searchCityOptions`, but an empty `query` lists the cities of `stateCode` first, led by its stone markets. */
export const searchFirmCityOptions = (query, stateCode) => {
  if (query.trim()) {
    return searchCityOptions(query);
  }
  const stateCities = cities.filter(city => city.stateCode === stateCode);
  const hubs = stateCities.filter(city => city.isHub);
  return [...new Set([...hubs, ...stateCities, ...cities])].map(getCityOption);
};

const convertToRadians = degrees => (degrees * Math.PI) / 180;

/** The great-circle distance between two `{latitude, longitude}` points. */
export const getDistanceKm = (from, to) => {
  const haversine =
    Math.sin(convertToRadians(to.latitude - from.latitude) / 2) ** 2 +
    Math.cos(convertToRadians(from.latitude)) *
      Math.cos(convertToRadians(to.latitude)) *
      Math.sin(convertToRadians(to.longitude - from.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
};

const estimateRadiusKm = city =>
  Math.sqrt(city.population / URBAN_POPULATION_PER_KM2 / Math.PI);

/**
 * Returns the city nearest to `position`, or undefined beyond MAX_MATCH_DISTANCE_KM. Distance is
 * measured to the city's estimated edge, so that a point in Mumbai does not match a suburb.
 */
export const findNearestCity = position => {
  const [nearest] = cities
    .map(city => ({
      city,
      distanceKm: getDistanceKm(position, city) - estimateRadiusKm(city),
    }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
  return nearest.distanceKm <= MAX_MATCH_DISTANCE_KM ? nearest.city : undefined;
};
