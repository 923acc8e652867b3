import {getDistanceKm} from 'domain/geography/distance';
import type {Coordinates} from 'domain/geography/types';
import type {Request} from 'express';

/** Returns the distance from the query's center, or undefined beyond its radius. */
export function getSearchDistanceKm(
  {query}: Request,
  position: Coordinates,
): number | undefined {
  const center = {lat: Number(query.lat), lng: Number(query.lng)};
  const distanceKm = getDistanceKm(center, position);
  return distanceKm <= Number(query.radius) ? distanceKm : undefined;
}
