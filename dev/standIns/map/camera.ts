import {applyOffset, getOffset} from 'domain/geography/offset';
import type {Coordinates} from 'domain/geography/types';

const MAX_LATITUDE = 85;

/** Pixels to the right of, and below, the centre of the map. */
export interface Point {
  x: number;
  y: number;
}

export interface Camera {
  centre: Coordinates;
  pixelsPerKm: number;
}

export function projectPosition(
  {centre, pixelsPerKm}: Camera,
  position: Coordinates,
): Point {
  const {eastKm, northKm} = getOffset(centre, position);
  return {x: eastKm * pixelsPerKm, y: -northKm * pixelsPerKm};
}

export function unprojectPoint(
  {centre, pixelsPerKm}: Camera,
  {x, y}: Point,
): Coordinates {
  const {lat, lng} = applyOffset(centre, {
    eastKm: x / pixelsPerKm,
    northKm: -y / pixelsPerKm,
  });
  return {
    lat: Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)),
    lng: lng - 360 * Math.round(lng / 360),
  };
}
