/** Writes the city list that the app and the server both bundle. */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import {
  EXCLUDED_NAMES,
  HUB_NAMES,
  MISSING_CITIES,
  POPULATIONS,
  PREFERRED_NAMES,
  SATELLITE_CITY_NAMES,
} from './corrections.mjs';
import { getDistanceKm, readIndianCities } from './geonames.mjs';

const OUTPUT_PATHS = [
  '../../src/assets/cities.json',
  '../../server/data/cities.json',
];
const MIN_POPULATION = 62000;
const MIN_CITIES_PER_STATE = 4;
const METROPOLIS_POPULATION = 2000000;
const METROPOLIS_RADIUS_KM = 28;
const CITY_RADIUS_KM = 9;

const localNames = JSON.parse(
  readFileSync(new URL('localNames.json', import.meta.url), 'utf8'),
);

const createSlug = text => text.toLowerCase().replace(/[^a-z0-9]+/g, '-');
const roundCoordinate = degrees => Number(degrees.toFixed(3));
const getQualifiedName = city => `${city.name}/${city.stateCode}`;
const isExcluded = city =>
  EXCLUDED_NAMES.has(city.name) || EXCLUDED_NAMES.has(getQualifiedName(city));

function applyCorrections(city) {
  const name =
    PREFERRED_NAMES[getQualifiedName(city)] ??
    PREFERRED_NAMES[city.name] ??
    city.name;
  return {
    ...city,
    name,
    population: POPULATIONS[name] ?? city.population,
    aliases: [city.name, ...city.aliases],
  };
}

function isSuburb(city, largerCities) {
  return (
    !SATELLITE_CITY_NAMES.has(city.name) &&
    largerCities.some(largerCity => {
      const radiusKm =
        largerCity.population > METROPOLIS_POPULATION
          ? METROPOLIS_RADIUS_KM
          : CITY_RADIUS_KM;
      return getDistanceKm(city, largerCity) < radiusKm;
    })
  );
}

/** `candidates` must be sorted by descending population. */
function selectCities(candidates) {
  const selectedCities = [];
  for (const city of candidates) {
    const isHub =
      HUB_NAMES.has(city.name) &&
      !selectedCities.some(({ name }) => name === city.name);
    const stateCityCount = selectedCities.filter(
      ({ stateCode }) => stateCode === city.stateCode,
    ).length;
    const isSignificant =
      city.population >= MIN_POPULATION ||
      (city.population > 0 && stateCityCount < MIN_CITIES_PER_STATE);
    if (isHub || (isSignificant && !isSuburb(city, selectedCities))) {
      selectedCities.push({ ...city, isHub });
    }
  }
  return selectedCities;
}

/** The most populous namesake gets the plain id and the curated aliases. */
function createEntry(city, cities) {
  const namesakes = cities.filter(({ name }) => name === city.name);
  const isPrimary = namesakes[0] === city;
  const { nameHi, aliases = [] } = localNames[city.name] ?? {};
  return {
    id: createSlug(isPrimary ? city.name : `${city.name} ${city.district}`),
    name: city.name,
    nameHi,
    stateCode: city.stateCode,
    district: namesakes.length > 1 ? city.district : undefined,
    latitude: roundCoordinate(city.latitude),
    longitude: roundCoordinate(city.longitude),
    population: city.population,
    aliases: [
      ...new Set([...(isPrimary ? aliases : []), ...city.aliases]),
    ].filter(alias => alias !== city.name),
    isHub: city.isHub,
  };
}

const candidates = [...readIndianCities(), ...MISSING_CITIES]
  .filter(city => !isExcluded(city))
  .map(applyCorrections)
  .sort((first, second) => second.population - first.population);
const cities = selectCities(candidates);
const lines = cities.map(city => JSON.stringify(createEntry(city, cities)));

for (const outputPath of OUTPUT_PATHS) {
  const outputUrl = new URL(outputPath, import.meta.url);
  mkdirSync(new URL('.', outputUrl), { recursive: true });
  writeFileSync(outputUrl, `[\n${lines.join(',\n')}\n]\n`);
}
console.log(`Wrote ${cities.length} cities.`);
