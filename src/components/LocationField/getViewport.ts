import type {SearchLocation} from 'data/redux/searchArea';
import type {Country} from 'domain/geography/types';
import type {MapViewport} from 'services/components';

const COUNTRY_RADII_KM: Record<Country, number> = {
  UK: 450,
  CA: 1700,
  US: 1500,
  DE: 430,
};

/** Frames `radiusKm` around `location`, or the whole country after an unknown postcode. */
export function getViewport(
  location: SearchLocation,
  radiusKm: number,
): MapViewport {
  return {
    center: location.center,
    radiusKm:
      location.source === 'country'
        ? COUNTRY_RADII_KM[location.country]
        : radiusKm,
  };
}
