import {readFileSync} from 'node:fs';
import {Reader} from 'mmdb-lib';

const IPV4_ADDRESS_COUNT = 2 ** 32;

/**
 * Reads one sample per IPv4 network of a GeoLite2 City database that has a
 * postal code in one of the countries `isoCodes`.
 */
export function readGeoLiteSamples(filePath, isoCodes) {
  const samples = [];
  for (const record of iterateRecords(filePath)) {
    const isoCode = record?.country?.iso_code;
    if (isoCodes.includes(isoCode) && record.postal) {
      samples.push({
        isoCode,
        code: record.postal.code,
        placeName: getLocalName(record.city?.names ?? {}, isoCode),
        lat: record.location.latitude,
        lng: record.location.longitude,
      });
    }
  }
  return samples;
}

/** Visits each leaf of the search tree by stepping over one network at a time. */
function* iterateRecords(filePath) {
  const reader = new Reader(readFileSync(filePath), {cache: new Map()});
  let address = 0;
  while (address < IPV4_ADDRESS_COUNT) {
    const [record, prefixLength] = reader.getWithPrefixLength(
      formatAddress(address),
    );
    yield record;
    address += 2 ** (32 - prefixLength);
  }
}

function formatAddress(address) {
  return [3, 2, 1, 0]
    .map(byteIndex => Math.floor(address / 256 ** byteIndex) % 256)
    .join('.');
}

function getLocalName(names, isoCode) {
  const localName = isoCode === 'DE' ? names.de : names.en;
  return localName ?? names.en ?? '';
}
