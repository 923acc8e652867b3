export const COUNTRIES = ['UK', 'CA', 'US', 'DE'] as const;
export type Country = (typeof COUNTRIES)[number];

export type DistanceUnit = 'km' | 'mi';

/** WGS 84 degrees. */
export interface Coordinates {
  lat: number;
  lng: number;
}
