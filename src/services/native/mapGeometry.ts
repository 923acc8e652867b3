import {applyOffset} from 'domain/geography/offset';
import type {Coordinates} from 'domain/geography/types';
import type {MapViewport} from 'services/components';

const CIRCLE_VERTEX_COUNT = 64;

/** GeoJSON order: longitude, then latitude. */
type Position = [number, number];

export function toPosition({lat, lng}: Coordinates): Position {
  return [lng, lat];
}

export function toCoordinates([lng, lat]: number[]): Coordinates {
  return {lat, lng};
}

export function getBounds({center, radiusKm}: MapViewport): {
  ne: Position;
  sw: Position;
} {
  return {
    ne: toPosition(applyOffset(center, {eastKm: radiusKm, northKm: radiusKm})),
    sw: toPosition(
      applyOffset(center, {eastKm: -radiusKm, northKm: -radiusKm}),
    ),
  };
}

export function createCirclePolygon({center, radiusKm}: MapViewport): {
  type: 'Polygon';
  coordinates: Position[][];
} {
  const vertices = Array.from({length: CIRCLE_VERTEX_COUNT}, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
    return toPosition(
      applyOffset(center, {
        eastKm: radiusKm * Math.cos(angle),
        northKm: radiusKm * Math.sin(angle),
      }),
    );
  });
  return {type: 'Polygon', coordinates: [[...vertices, vertices[0]]]};
}
