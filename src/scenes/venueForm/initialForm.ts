import {getViewport} from 'components/LocationField';
import {selectSearchArea, type SearchLocation} from 'data/redux/searchArea';
import type {RootState} from 'data/redux/store';
import {selectCachedVenue} from 'data/redux/venueCache';
import type {VenueFormValues} from 'domain/venue/venueSchema';
import type {RootStackParamList} from 'navigation/routes';
import type {MapViewport} from 'services/components';

/** Individual buildings are distinguishable at this map radius. */
const PIN_RADIUS_KM = 0.4;
/** A postcode resolves only to its district's center. */
const DISTRICT_RADIUS_KM = 1.5;

interface InitialForm {
  values: VenueFormValues;
  viewport: MapViewport;
}

export function getPinViewport(location: SearchLocation): MapViewport {
  return getViewport(
    location,
    location.source === 'postcode' ? DISTRICT_RADIUS_KM : PIN_RADIUS_KM,
  );
}

export function getInitialForm(
  state: RootState,
  params: RootStackParamList['VenueForm'],
): InitialForm {
  if ('center' in params) {
    const {location} = selectSearchArea(state);
    return {
      values: {
        name: '',
        address: '',
        country: params.country,
        position: null,
        tables: '',
        phone: '',
      },
      viewport: getPinViewport(location ?? {source: 'country', ...params}),
    };
  }
  const venue = selectCachedVenue(state, params.venueId);
  if (!venue) {
    throw new Error(
      `Venue ${params.venueId} must be cached before it is edited.`,
    );
  }
  const {name, address, country, lat, lng, tables = '', phone = ''} = venue;
  return {
    values: {
      name,
      address,
      country,
      position: {lat, lng},
      tables: String(tables),
      phone,
    },
    viewport: {center: {lat, lng}, radiusKm: PIN_RADIUS_KM},
  };
}
