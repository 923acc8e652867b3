import type {Coordinates, DistanceUnit} from './types';

/** The IUGG mean radius. The server uses the same value. */
export const EARTH_RADIUS_KM = 6371.0088;

const KM_PER_MILE = 1.609344;

export const SEARCH_RADII_KM = [5, 10, 25, 50] as const;
export type SearchRadiusKm = (typeof SEARCH_RADII_KM)[number];
export const DEFAULT_SEARCH_RADIUS_KM: SearchRadiusKm = 10;

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the haversine distance. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(convertToRadians(to.lat - from.lat) / 2);
  const lngSine = Math.sin(convertToRadians(to.lng - from.lng) / 2);
  const latCosines =
    Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat));
  const haversine = latSine ** 2 + latCosines * lngSine ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function convertDistance(
  distanceKm: number,
  unit: DistanceUnit,
): number {
  return unit === 'mi' ? distanceKm / KM_PER_MILE : distanceKm;
}
