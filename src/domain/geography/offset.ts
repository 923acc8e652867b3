import {convertToRadians, EARTH_RADIUS_KM} from './distance';
import type {Coordinates} from './types';

const KM_PER_DEGREE = convertToRadians(1) * EARTH_RADIUS_KM;

/** A displacement on the plane that is tangent to the globe at an origin. */
interface Offset {
  eastKm: number;
  northKm: number;
}

function getKmPerLongitudeDegree({lat}: Coordinates): number {
  return KM_PER_DEGREE * Math.cos(convertToRadians(lat));
}

export function applyOffset(
  origin: Coordinates,
  {eastKm, northKm}: Offset,
): Coordinates {
  return {
    lat: origin.lat + northKm / KM_PER_DEGREE,
    lng: origin.lng + eastKm / getKmPerLongitudeDegree(origin),
  };
}
