import {applyOffset, getOffset} from 'domain/geography/offset';
import type {Coordinates} from 'domain/geography/types';

const MAX_LATITUDE = 85;

/** Pixels to the right of, and below, the center of the map. */
export interface Point {
  x: number;
  y: number;
}

export interface Camera {
  center: Coordinates;
  pixelsPerKm: number;
}

export function projectPosition(
  {center, pixelsPerKm}: Camera,
  position: Coordinates,
): Point {
  const {eastKm, northKm} = getOffset(center, position);
  return {x: eastKm * pixelsPerKm, y: -northKm * pixelsPerKm};
}

export function unprojectPoint(
  {center, pixelsPerKm}: Camera,
  {x, y}: Point,
): Coordinates {
  const {lat, lng} = applyOffset(center, {
    eastKm: x / pixelsPerKm,
    northKm: -y / pixelsPerKm,
  });
  return {
    lat: Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)),
    lng: lng - 360 * Math.round(lng / 360),
  };
}
