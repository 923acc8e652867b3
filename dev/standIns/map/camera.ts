import {applyOffset} from 'domain/geography/offset';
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
  const unitCorner = applyOffset(center, {eastKm: 1, northKm: 1});
  const eastKm = (position.lng - center.lng) / (unitCorner.lng - center.lng);
  const northKm = (position.lat - center.lat) / (unitCorner.lat - center.lat);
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
