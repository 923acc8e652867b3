import {convertDistance} from 'domain/geography/distance';
import type {DistanceUnit} from 'domain/geography/types';
import {formatDecimal} from './format';
import type {Language} from './translator';

/** "5.1 km" or "3.2 mi". */
export function formatDistance(
  distanceKm: number,
  unit: DistanceUnit,
  language: Language,
): string {
  return `${formatDecimal(convertDistance(distanceKm, unit), language)} ${unit}`;
}

/** "10 km" or "6 mi". */
export function formatRadius(radiusKm: number, unit: DistanceUnit): string {
  return `${Math.round(convertDistance(radiusKm, unit))} ${unit}`;
}
