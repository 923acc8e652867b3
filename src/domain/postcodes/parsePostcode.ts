import type {Country} from 'domain/geography/types';
import type {DistrictCode} from './types';

/** Each pattern matches normalized input and captures the district. */
const POSTCODE_PATTERNS: Record<Country, RegExp> = {
  // S1, S1 2, S1 2H, S1 2HH, S12HH
  UK: /^([A-Z]{1,2}\d[A-Z\d]?)(?: ?\d[A-Z]{2}| \d[A-Z]?)?$/,
  // M5V, M5V 3, M5V 3L, M5V 3L9, M5V3L9
  CA: /^([A-Z]\d[A-Z])(?: ?\d(?:[A-Z]\d?)?)?$/,
  // 02134, 02134-1234, 021341234
  US: /^(\d{5})(?: ?\d{4})?$/,
  // 80331, D-80331, DE-80331
  DE: /^(?:DE? ?)?(\d{5})$/,
};

/** White space, dots, commas, hyphens and the dashes that keyboards substitute. */
const SEPARATOR_PATTERN = /[\s.,\u2010-\u2015-]+/g;

/** Returns the district that `input` denotes in the postcode format of `country`, or null. */
export function parsePostcode(
  input: string,
  country: Country,
): DistrictCode | null {
  const normalizedInput = input
    .toUpperCase()
    .replace(SEPARATOR_PATTERN, ' ')
    .trim();
  const match = POSTCODE_PATTERNS[country].exec(normalizedInput);
  return match && {country, code: match[1]};
}
