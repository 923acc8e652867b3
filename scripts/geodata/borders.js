import {readFileSync} from 'node:fs';
import {simplify} from '@turf/simplify';
import {BORDERS_PATH} from './sources.js';

const COUNTRIES_BY_ALPHA_3 = {GBR: 'UK', CAN: 'CA', USA: 'US', DEU: 'DE'};

/** About 20 m: the server accepts or refuses a venue's position with it. */
const BORDER_TOLERANCE_DEGREES = 0.0002;

/** About 500 m: the app only preselects a country with it. */
const OUTLINE_TOLERANCE_DEGREES = 0.005;

/** Builds a FeatureCollection with one MultiPolygon per country, territorial waters included. */
export function buildBorders() {
  const world = JSON.parse(readFileSync(BORDERS_PATH, 'utf8'));
  const features = world.features
    .filter(feature => feature.properties.A3 in COUNTRIES_BY_ALPHA_3)
    .map(feature => ({
      type: 'Feature',
      properties: {country: COUNTRIES_BY_ALPHA_3[feature.properties.A3]},
      geometry: simplify(feature.geometry, {
        tolerance: BORDER_TOLERANCE_DEGREES,
        highQuality: true,
      }),
    }));
  return {
    type: 'FeatureCollection',
    attribution: '© OpenStreetMap contributors, ODbL 1.0',
    features,
  };
}

/** Returns the outer rings of Canada's polygons in `borders`, as `[lng, lat]` pairs. */
export function buildCanadaOutline(borders) {
  const canada = borders.features.find(
    feature => feature.properties.country === 'CA',
  );
  const {coordinates} = simplify(canada.geometry, {
    tolerance: OUTLINE_TOLERANCE_DEGREES,
    highQuality: true,
  });
  return coordinates.map(([outerRing]) => outerRing);
}
