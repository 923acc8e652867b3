import {getDistanceKm} from './distance';
import type {Coordinates, Country} from './types';

/** A closed ring of `[lng, lat]` pairs, as in GeoJSON. */
type Ring = [number, number][];

export const COUNTRY_CENTERS: Record<Country, Coordinates> = {
  UK: {lat: 54.0, lng: -2.55},
  CA: {lat: 56.13, lng: -106.35},
  US: {lat: 39.83, lng: -98.58},
  DE: {lat: 51.16, lng: 10.45},
};

/** These are far enough apart for the nearest center to identify them. */
const DISTANT_COUNTRIES: Country[] = ['UK', 'US', 'DE'];

/** Returns the country to preselect for `position`. The server checks the exact borders. */
export function findNearestCountry(position: Coordinates): Country {
  // Toronto and Montreal are nearer to the center of the US than to Canada's.
  if (isInsideCanada(position)) {
    return 'CA';
  }
  const distances = DISTANT_COUNTRIES.map(country =>
    getDistanceKm(position, COUNTRY_CENTERS[country]),
  );
  return DISTANT_COUNTRIES[distances.indexOf(Math.min(...distances))];
}

function isInsideCanada(position: Coordinates): boolean {
  // An inline require keeps the outline out of the app's start-up.
  const rings: Ring[] = require('../../assets/borders/canada.json');
  return rings.some(ring => isInsideRing(position, ring));
}

/** A ray from inside a ring crosses an odd number of its edges. */
function isInsideRing({lat, lng}: Coordinates, ring: Ring): boolean {
  let crossingCount = 0;
  for (let index = 1; index < ring.length; index++) {
    const [startLng, startLat] = ring[index - 1];
    const [endLng, endLat] = ring[index];
    const spansLatitude =
      Math.min(startLat, endLat) <= lat && lat < Math.max(startLat, endLat);
    if (!spansLatitude) {
      continue;
    }
    const edgeFraction = (lat - startLat) / (endLat - startLat);
    if (lng < startLng + edgeFraction * (endLng - startLng)) {
      crossingCount++;
    }
  }
  return crossingCount % 2 === 1;
}
