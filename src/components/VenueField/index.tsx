import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {ListRow} from 'components/ListRow';
import {SearchArea} from 'components/SearchArea';
import {Sheet} from 'components/Sheet';
import type {VenueReference} from 'data/api';
import {useSession} from 'data/session';
import {useTranslation} from 'i18n';
import {NearbyVenueList} from './NearbyVenueList';
import {RecentVenueList} from './RecentVenueList';

interface VenueFieldProps {
  label: string;
  value: VenueReference | null;
  onChange: (venue: VenueReference | null) => void;
  testID?: string;
}

/** A ListGroup row that opens the venue picker. */
export function VenueField({
  label,
  value,
  onChange,
  testID = 'venue-field',
}: VenueFieldProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {status} = useSession();
  const [isOpen, setIsOpen] = useState(false);

  function selectVenue(venue: VenueReference | null): void {
    setIsOpen(false);
    onChange(venue && {id: venue.id, name: venue.name});
  }

  function openSignIn(): void {
    setIsOpen(false);
    navigation.navigate('SignIn');
  }

  return (
    <>
      <ListRow
        testID={testID}
        icon="map-marker-outline"
        title={label}
        subtitle={value?.name ?? t('venues.picker.none')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        testID="venue-picker"
        visible={isOpen}
        title={t('venues.picker.title')}
        onClose={() => setIsOpen(false)}>
        {status === 'signedIn' ? (
          <>
            <RecentVenueList value={value} onSelect={selectVenue} />
            <SearchArea compact />
            <NearbyVenueList onSelect={selectVenue} />
          </>
        ) : (
          <EmptyState
            illustration="venue"
            title={t('venues.signedOut.title')}
            message={t('venues.picker.signedOut')}>
            <Button
              testID="sign-in"
              variant="accent"
              icon="login"
              label={t('common.signIn')}
              onPress={openSignIn}
            />
          </EmptyState>
        )}
      </Sheet>
    </>
  );
}
