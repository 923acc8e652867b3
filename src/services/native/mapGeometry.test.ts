import {getDistanceKm} from 'domain/geography/distance';
import {createCirclePolygon, toCoordinates} from './mapGeometry';

const viewport = {center: {lat: 53.4, lng: -1.5}, radiusKm: 10};

test("each vertex of the circle lies on the viewport's radius", () => {
  const [ring] = createCirclePolygon(viewport).coordinates;

  for (const vertex of ring) {
    expect(getDistanceKm(viewport.center, toCoordinates(vertex))).toBeCloseTo(
      10,
      1,
    );
  }
});

test('the circle is a closed GeoJSON ring', () => {
  const [ring] = createCirclePolygon(viewport).coordinates;

  expect(ring.at(-1)).toEqual(ring[0]);
});
