import type {Country} from 'domain/geography/types';
import {findDistrict} from './districtTable';
import {parsePostcode} from './parsePostcode';
import type {District, DistrictCode, PostcodeResolution} from './types';

/** The user's own country first, then the other one on the same continent. */
const COUNTRY_PRIORITIES: Record<Country, Country[]> = {
  UK: ['UK', 'DE', 'CA', 'US'],
  DE: ['DE', 'UK', 'US', 'CA'],
  CA: ['CA', 'US', 'UK', 'DE'],
  US: ['US', 'CA', 'DE', 'UK'],
};

/**
 * Only these central London districts have lettered subdivisions. Accepting
 * any trailing letter would resolve Toronto's M5V to Salford's M5.
 */
const SUBDIVIDED_DISTRICT_PATTERN =
  /^(E1|EC[1-4]|N1|NW1|SE1|SW1|W1|WC[12])[A-Z]?$/;

/** Resolves a full or partial postcode of any of the four countries. Returns null if it is unknown. */
export function resolvePostcode(
  input: string,
  userCountry: Country,
): PostcodeResolution | null {
  const [district, alternative = null] = COUNTRY_PRIORITIES[userCountry]
    .flatMap(country => parsePostcode(input, country) ?? [])
    .flatMap(code => findDistrict(code) ?? findParentDistrict(code) ?? []);
  return district ? {district, alternative} : null;
}

function findParentDistrict({country, code}: DistrictCode): District | null {
  const parentCode = SUBDIVIDED_DISTRICT_PATTERN.exec(code)?.[1];
  if (country !== 'UK' || !parentCode) {
    return null;
  }
  // A fully subdivided district, such as EC2, may have no row of its own.
  return (
    findDistrict({country, code: parentCode}) ??
    findDistrict({country, code: `${parentCode}A`})
  );
}
