import {COUNTRY_CENTERS, findNearestCountry} from './countries';
import {COUNTRIES} from './types';

describe('findNearestCountry', () => {
  it.each([
    ['Dover', 'UK', 51.128, 1.313],
    ['Lerwick', 'UK', 60.153, -1.149],
    ['Aachen', 'DE', 50.775, 6.084],
    ['Toronto', 'CA', 43.653, -79.383],
    ['Windsor', 'CA', 42.305, -83.03],
    ['Victoria', 'CA', 48.428, -123.366],
    ["St. John's", 'CA', 47.562, -52.713],
    ['Detroit', 'US', 42.34, -83.05],
    ['Buffalo', 'US', 42.886, -78.878],
    ['Anchorage', 'US', 61.218, -149.9],
    ['Honolulu', 'US', 21.307, -157.858],
  ])('locates %s in %s', (_city, expected, lat, lng) => {
    expect(findNearestCountry({lat, lng})).toBe(expected);
  });

  it.each([
    ['Dublin', 'UK', 53.35, -6.26],
    ['Vienna', 'DE', 48.208, 16.373],
  ])(
    'maps %s, outside the four countries, to %s',
    (_city, expected, lat, lng) => {
      expect(findNearestCountry({lat, lng})).toBe(expected);
    },
  );

  it.each(COUNTRIES)('maps the center of %s to that country', country => {
    expect(findNearestCountry(COUNTRY_CENTERS[country])).toBe(country);
  });
});
