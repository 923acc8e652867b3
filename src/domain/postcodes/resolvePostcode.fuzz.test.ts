import fc from 'fast-check';
import {COUNTRIES} from 'domain/geography/types';
import caRows from '../../assets/postcodes/ca.json';
import deRows from '../../assets/postcodes/de.json';
import ukRows from '../../assets/postcodes/uk.json';
import usRows from '../../assets/postcodes/us.json';
import {resolvePostcode} from './resolvePostcode';

const FUZZ_OPTIONS = {numRuns: 500};

const userCountries = fc.constantFrom(...COUNTRIES);
const postcodeLikeInputs = fc.oneof(
  fc.stringMatching(/^[A-Z]{1,2}\d[A-Z\d]? ?[A-Z\d]{0,3}$/),
  fc.stringMatching(/^(D-)?\d{5}(-\d{4})?$/),
);
const arbitraryInputs = fc.oneof(
  fc.string({unit: 'binary'}),
  fc.string(),
  postcodeLikeInputs,
);

function generateCodes(rows: string[]): fc.Arbitrary<string> {
  return fc.nat(rows.length - 1).map(index => rows[index].split('|')[0]);
}

describe('resolvePostcode with generated input', () => {
  it('never throws', () => {
    fc.assert(
      fc.property(arbitraryInputs, userCountries, (input, userCountry) => {
        expect(() => resolvePostcode(input, userCountry)).not.toThrow();
      }),
      FUZZ_OPTIONS,
    );
  });

  it('ignores letter case and surrounding white space', () => {
    fc.assert(
      fc.property(postcodeLikeInputs, userCountries, (input, userCountry) => {
        expect(
          resolvePostcode(` ${input.toLowerCase()}\n`, userCountry),
        ).toEqual(resolvePostcode(input, userCountry));
      }),
      FUZZ_OPTIONS,
    );
  });

  it.each([
    {country: 'UK', rows: ukRows, prefix: '', suffixPattern: /^ ?\d[A-Z]{2}$/},
    {country: 'CA', rows: caRows, prefix: '', suffixPattern: /^ ?\d[A-Z]\d$/},
    {country: 'US', rows: usRows, prefix: '', suffixPattern: /^-?\d{4}$/},
    {country: 'DE', rows: deRows, prefix: 'D-', suffixPattern: /^ ?$/},
  ])(
    'resolves a full $country postcode to its district for any user',
    ({country, rows, prefix, suffixPattern}) => {
      fc.assert(
        fc.property(
          generateCodes(rows),
          fc.stringMatching(suffixPattern),
          userCountries,
          (code, suffix, userCountry) => {
            expect(
              resolvePostcode(prefix + code + suffix, userCountry)?.district,
            ).toMatchObject({country, code});
          },
        ),
        FUZZ_OPTIONS,
      );
    },
  );
});
