import {getDistanceKm} from 'domain/geography/distance';
import {COUNTRIES} from 'domain/geography/types';
import {resolvePostcode} from './resolvePostcode';

describe.each(COUNTRIES)('resolvePostcode for a user in %s', userCountry => {
  it.each([
    ['s1', 'UK', 'S1'],
    ['S1 2HH', 'UK', 'S1'],
    ['s12hh', 'UK', 'S1'],
    ['SW1A 1AA', 'UK', 'SW1A'],
    ['m5v 3l9', 'CA', 'M5V'],
    ['M5V', 'CA', 'M5V'],
    ['02134-1234', 'US', '02134'],
    ['01067', 'DE', '01067'],
    ['D-80331', 'DE', '80331'],
  ])('resolves "%s" to %s %s', (input, country, code) => {
    expect(resolvePostcode(input, userCountry)).toMatchObject({
      district: {country, code},
      alternative: null,
    });
  });
});

describe('resolvePostcode', () => {
  it('returns the place name of the district', () => {
    expect(resolvePostcode('S1', 'UK')?.district.placeName).toBe('Sheffield');
  });

  it('returns the center of the district', () => {
    const townHall = {lat: 53.3803, lng: -1.4699};

    const center = resolvePostcode('S1', 'UK')?.district.center;

    expect(center && getDistanceKm(center, townHall)).toBeLessThan(1);
  });

  it.each([
    ['S12', 'S12'],
    ['S1 2', 'S1'],
    ['S1 2H', 'S1'],
    ['s122hh', 'S12'],
    ['sw1a1aa', 'SW1A'],
  ])('separates the outward code of "%s" as %s', (input, expected) => {
    expect(resolvePostcode(input, 'UK')?.district.code).toBe(expected);
  });

  it.each([
    ['  S1   2HH ', 'S1'],
    ['S1\u00a02HH', 'S1'],
    ['S1 2HH. ', 'S1'],
    ['M5V-3L9', 'M5V'],
    ['02134–1234', '02134'],
    ['de 80331', '80331'],
  ])('ignores the separators in "%s"', (input, expected) => {
    expect(resolvePostcode(input, 'UK')?.district.code).toBe(expected);
  });

  it.each([
    '',
    ' ',
    'Sheffield',
    'ZZ99 9ZZ',
    'S1X',
    '00000',
    '1234',
    '803311',
    'S1|',
  ])('returns null for the unknown postcode "%s"', input => {
    expect(resolvePostcode(input, 'UK')).toBeNull();
  });
});

describe('five digits that exist in the US and in Germany', () => {
  it.each([
    ['DE', 'DE', 'US'],
    ['UK', 'DE', 'US'],
    ['US', 'US', 'DE'],
    ['CA', 'US', 'DE'],
  ] as const)(
    'resolve for a user in %s to %s, with %s as the alternative',
    (userCountry, expected, alternative) => {
      expect(resolvePostcode('10115', userCountry)).toMatchObject({
        district: {country: expected},
        alternative: {country: alternative},
      });
    },
  );

  it('are German with the prefix D', () => {
    expect(resolvePostcode('D-10115', 'US')).toMatchObject({
      district: {country: 'DE'},
      alternative: null,
    });
  });

  it('are American with a ZIP+4 suffix', () => {
    expect(resolvePostcode('10115-0001', 'DE')).toMatchObject({
      district: {country: 'US'},
      alternative: null,
    });
  });
});

describe('a lettered London district', () => {
  it('falls back to its parent when the table lacks it', () => {
    expect(resolvePostcode('E1W 1AA', 'UK')?.district.code).toBe('E1');
  });

  it('represents a parent that the table lacks', () => {
    expect(resolvePostcode('EC2', 'UK')?.district.code).toBe('EC2A');
  });

  it('precedes the equal Canadian code for a user in the UK', () => {
    expect(resolvePostcode('E1W', 'UK')).toMatchObject({
      district: {country: 'UK', code: 'E1'},
      alternative: {country: 'CA', code: 'E1W'},
    });
  });

  it('follows the equal Canadian code for a user in Canada', () => {
    expect(resolvePostcode('E1W', 'CA')).toMatchObject({
      district: {country: 'CA', code: 'E1W'},
      alternative: {country: 'UK', code: 'E1'},
    });
  });
});
