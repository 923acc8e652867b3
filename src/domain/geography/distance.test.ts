import {convertDistance, getDistanceKm} from './distance';

const LONDON = {lat: 51.5074, lng: -0.1278};
const BERLIN = {lat: 52.52, lng: 13.405};

describe('getDistanceKm', () => {
  it('returns 932 km from London to Berlin', () => {
    expect(getDistanceKm(LONDON, BERLIN)).toBeCloseTo(932, 0);
  });

  it('returns 0 for equal positions', () => {
    expect(getDistanceKm(LONDON, LONDON)).toBe(0);
  });

  it('measures across the antimeridian', () => {
    expect(
      getDistanceKm({lat: 0, lng: 179.5}, {lat: 0, lng: -179.5}),
    ).toBeCloseTo(111.2, 1);
  });
});

describe('convertDistance', () => {
  it('leaves kilometres unchanged', () => {
    expect(convertDistance(25, 'km')).toBe(25);
  });

  it('converts kilometres to miles', () => {
    expect(convertDistance(25, 'mi')).toBeCloseTo(15.534, 3);
  });
});
