import type {Coordinates} from 'domain/geography/types';

export type LocationFailure = 'denied' | 'unavailable' | 'timeout';

export type LocationResult =
  {status: 'found'; coordinates: Coordinates} | {status: LocationFailure};

export interface LocationService {
  /** Requests the permission if necessary, then one position. Never rejects. */
  getPosition(): Promise<LocationResult>;
}

const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  timeout: 10_000,
  maximumAge: 60_000,
};

const FAILURES_BY_ERROR_CODE: Record<number, LocationFailure> = {
  1: 'denied',
  3: 'timeout',
};

/** The part of the W3C Geolocation API that `readPosition` uses. */
interface GeolocationApi {
  getCurrentPosition(
    onSuccess: (position: {
      coords: {latitude: number; longitude: number};
    }) => void,
    onError: (error: {code: number}) => void,
    options: typeof POSITION_OPTIONS,
  ): void;
}

export function readPosition(
  geolocation: GeolocationApi,
): Promise<LocationResult> {
  return new Promise(resolve => {
    geolocation.getCurrentPosition(
      ({coords}) =>
        resolve({
          status: 'found',
          coordinates: {lat: coords.latitude, lng: coords.longitude},
        }),
      ({code}) =>
        resolve({status: FAILURES_BY_ERROR_CODE[code] ?? 'unavailable'}),
      POSITION_OPTIONS,
    );
  });
}
