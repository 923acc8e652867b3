import type {Coordinates} from 'domain/geography/types';

export type LocationFailure = 'denied' | 'unavailable' | 'timeout';

export type LocationResult =
  {status: 'found'; coordinates: Coordinates} | {status: LocationFailure};

export interface LocationService {
  /** Requests the permission if necessary, then one position. Never rejects. */
  getPosition(): Promise<LocationResult>;
}

export const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  timeout: 10_000,
  maximumAge: 60_000,
};

const FAILURES_BY_CODE: Record<number, LocationFailure> = {
  1: 'denied',
  3: 'timeout',
};

/** Maps the `code` of a W3C GeolocationPositionError to a failure. */
export function getLocationFailure(code: number): LocationFailure {
  return FAILURES_BY_CODE[code] ?? 'unavailable';
}
