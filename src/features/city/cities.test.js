import { i18n } from '../../i18n';
import {
  findNearestCity,
  getCityName,
  searchCities,
  searchCityOptions,
  searchFirmCityOptions,
} from './cities';

afterEach(() => i18n.changeLanguage('en'));

test.each([
  ['Bombay', 'mumbai'],
  [' POONA ', 'pune'],
  ['bangal', 'bengaluru'],
  ['जयपुर', 'jaipur'],
  ['मकराना', 'makrana'],
  ['Kishangarh', 'kishangarh'],
  ['Kota', 'kota'],
  ['Pune, Maharashtra', 'pune'],
  ['ramganj-mandi', 'ramganj-mandi'],
])('ranks the intended city first for %p', (query, expectedId) => {
  expect(searchCities(query)[0].id).toBe(expectedId);
});

test('gives all cities distinct labels and descriptions', () => {
  const options = searchCityOptions('');
  const texts = options.map(
    ({ label, description }) => `${label}, ${description}`,
  );
  expect(new Set(texts).size).toBe(options.length);
});

test('names a city in Hindi', async () => {
  await i18n.changeLanguage('hi');
  expect(getCityName('pune')).toBe('पुणे');
});

test.each([
  ['Colaba', 18.907, 72.815, 'mumbai'],
  ['Borivali', 19.231, 72.857, 'mumbai'],
  ['Whitefield', 12.97, 77.75, 'bengaluru'],
  ['central Thane', 19.197, 72.964, 'thane'],
  ['Jigani', 12.785, 77.638, 'jigani'],
  ['Kishangarh marble market', 26.61, 74.84, 'kishangarh'],
])('matches a position in %s', (_name, latitude, longitude, expectedId) => {
  expect(findNearestCity({ latitude, longitude }).id).toBe(expectedId);
});

test('matches no city to a position outside India', () => {
  expect(findNearestCity({ latitude: 25.2, longitude: 55.27 })).toBeUndefined();
});

test("a firm's city options start with the stone markets of its state", () => {
  const cityIds = searchFirmCityOptions('', '08').map(option => option.value);

  expect(cityIds.slice(0, 5)).toEqual([
    'jodhpur',
    'kota',
    'udaipur',
    'kishangarh',
    'dholpur',
  ]);
  expect(cityIds.indexOf('jaipur')).toBeLessThan(cityIds.indexOf('mumbai'));
});

test("a search for a firm's city ignores its state", () => {
  expect(searchFirmCityOptions('Poona', '08')[0].value).toBe('pune');
});
