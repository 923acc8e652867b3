import caRows from '../../assets/postcodes/ca.json';
import deRows from '../../assets/postcodes/de.json';
import ukRows from '../../assets/postcodes/uk.json';
import usRows from '../../assets/postcodes/us.json';

const ROW_PATTERN = /^[A-Z\d]{2,5}\|-?\d+\.\d+\|-?\d+\.\d+\|[^|]*$/;

describe.each([
  {country: 'UK', rows: ukRows, minimumRowCount: 2750},
  {country: 'CA', rows: caRows, minimumRowCount: 1600},
  {country: 'US', rows: usRows, minimumRowCount: 40000},
  {country: 'DE', rows: deRows, minimumRowCount: 8000},
])('the generated $country table', ({rows, minimumRowCount}) => {
  it('covers the country', () => {
    expect(rows.length).toBeGreaterThanOrEqual(minimumRowCount);
  });

  it('has only well-formed rows', () => {
    expect(rows.filter(row => !ROW_PATTERN.test(row))).toEqual([]);
  });
});
