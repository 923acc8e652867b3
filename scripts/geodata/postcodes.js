import path from 'node:path';
import {median, modeFast} from 'simple-statistics';
import {readGeoLiteSamples} from './geoLite.js';
import {readGeoNamesSamples} from './geoNames.js';
import {GEOLITE_PATHS, US_GEONAMES_PATH} from './sources.js';

const COUNTRIES = [
  {country: 'UK', isoCode: 'GB', codePattern: /^[A-Z]{1,2}\d[A-Z\d]?$/},
  {country: 'CA', isoCode: 'CA', codePattern: /^[A-Z]\d[A-Z]$/},
  {country: 'US', isoCode: 'US', codePattern: /^\d{5}$/},
  {country: 'DE', isoCode: 'DE', codePattern: /^\d{5}$/},
];
const NON_US_ISO_CODES = ['GB', 'CA', 'DE'];

/** About 100 m, which is far below the size of a district. */
const COORDINATE_DECIMALS = 3;

/**
 * Builds each country's rows, formatted as `code|lat|lng|placeName`. The UK,
 * Canada and Germany come from `geoNamesDirectory` if it is set, otherwise from
 * GeoLite2.
 */
export function buildPostcodeTables(geoNamesDirectory) {
  const sources = [
    readGeoNamesSamples(US_GEONAMES_PATH),
    ...readNonUsSources(geoNamesDirectory),
  ];
  return COUNTRIES.map(({country, isoCode, codePattern}) => {
    const countrySources = sources.map(samples =>
      samples.filter(
        sample => sample.isoCode === isoCode && codePattern.test(sample.code),
      ),
    );
    return {country, rows: buildRows(countrySources)};
  });
}

function readNonUsSources(geoNamesDirectory) {
  if (geoNamesDirectory) {
    return NON_US_ISO_CODES.map(isoCode =>
      readGeoNamesSamples(path.join(geoNamesDirectory, `${isoCode}.txt`)),
    );
  }
  return GEOLITE_PATHS.map(filePath =>
    readGeoLiteSamples(filePath, NON_US_ISO_CODES),
  );
}

/** Takes each code from the first of `sources` that has it. */
function buildRows(sources) {
  const rowsByCode = new Map();
  for (const source of sources) {
    for (const [code, samples] of groupByCode(source)) {
      if (!rowsByCode.has(code)) {
        rowsByCode.set(code, formatRow(code, samples));
      }
    }
  }
  return [...rowsByCode.keys()].sort().map(code => rowsByCode.get(code));
}

function groupByCode(samples) {
  const samplesByCode = new Map();
  for (const sample of samples) {
    if (!samplesByCode.has(sample.code)) {
      samplesByCode.set(sample.code, []);
    }
    samplesByCode.get(sample.code).push(sample);
  }
  return samplesByCode;
}

/** The median position and the most frequent name ignore misplaced samples. */
function formatRow(code, samples) {
  const lat = median(samples.map(sample => sample.lat));
  const lng = median(samples.map(sample => sample.lng));
  const placeNames = samples.map(sample => sample.placeName).filter(Boolean);
  return [
    code,
    lat.toFixed(COORDINATE_DECIMALS),
    lng.toFixed(COORDINATE_DECIMALS),
    placeNames.length > 0 ? modeFast(placeNames) : '',
  ].join('|');
}
