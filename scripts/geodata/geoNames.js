import {readFileSync} from 'node:fs';

const COLUMN_INDEXES = {
  isoCode: 0,
  code: 1,
  placeName: 2,
  state: 4,
  lat: 9,
  lng: 10,
};
const US_MILITARY_PLACE_PATTERN = /^[ADF]PO\b/;

/** Reads one sample per row of a GeoNames postal code file, such as US.txt. */
export function readGeoNamesSamples(filePath) {
  return readFileSync(filePath, 'utf8')
    .split('\n')
    .map(line => line.split('\t'))
    .filter(columns => columns[COLUMN_INDEXES.lat])
    .map(columns => ({
      isoCode: columns[COLUMN_INDEXES.isoCode],
      code: columns[COLUMN_INDEXES.code],
      placeName: formatPlaceName(columns),
      lat: Number(columns[COLUMN_INDEXES.lat]),
      lng: Number(columns[COLUMN_INDEXES.lng]),
    }))
    .filter(sample => !US_MILITARY_PLACE_PATTERN.test(sample.placeName));
}

function formatPlaceName(columns) {
  // Canadian names end with a list of neighbourhoods in parentheses.
  const placeName = columns[COLUMN_INDEXES.placeName].replace(/ \(.*/, '');
  return columns[COLUMN_INDEXES.isoCode] === 'US'
    ? `${placeName}, ${columns[COLUMN_INDEXES.state]}`
    : placeName;
}
