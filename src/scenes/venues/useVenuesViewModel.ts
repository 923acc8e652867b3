import {useNavigation} from '@react-navigation/native';
import {useAppSelector} from 'data/redux/hooks';
import {selectSearchArea} from 'data/redux/searchArea';
import {useHomeCountry} from 'data/venues/useHomeCountry';
import {useNearbyVenues, type NearbyVenues} from 'data/venues/useNearbyVenues';
import {COUNTRY_CENTERS, findNearestCountry} from 'domain/geography/countries';

interface VenuesViewModel {
  search: NearbyVenues;
  addVenue: () => void;
  openVenue: (venueId: string) => void;
}

export function useVenuesViewModel(): VenuesViewModel {
  const navigation = useNavigation();
  const search = useNearbyVenues();
  const {location} = useAppSelector(selectSearchArea);
  const homeCountry = useHomeCountry();

  return {
    search,
    addVenue() {
      const center = location?.center ?? COUNTRY_CENTERS[homeCountry];
      navigation.navigate('VenueForm', {
        center,
        country: findNearestCountry(center),
      });
    },
    openVenue: venueId => navigation.navigate('VenuePage', {venueId}),
  };
}
