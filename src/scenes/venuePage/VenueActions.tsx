import type {ReactElement} from 'react';
import {View} from 'react-native';
import {IconButton} from 'components/IconButton';
import {useLinkFailureToast} from 'components/LinkFailureToast';
import {PlayedHereButton} from 'components/PlayedHereButton';
import {useToast} from 'components/Toast';
import type {Venue} from 'data/api';
import {useTranslation} from 'i18n';
import {useServices} from 'services/context';
import {HomeVenueButton} from './HomeVenueButton';
import {styles} from './styles';

export function VenueActions({venue}: {venue: Venue}): ReactElement {
  const {t} = useTranslation();
  const {links} = useServices();
  const showToast = useToast();
  const showLinkFailure = useLinkFailureToast();
  const {phone, lat, lng} = venue;

  return (
    <View style={styles.actions}>
      <PlayedHereButton
        venueId={venue.id}
        variant="accent"
        icon="check-circle-outline"
        style={styles.playedHere}
      />
      {phone !== undefined && (
        <IconButton
          testID="call-venue"
          variant="raised"
          icon="phone-outline"
          label={t('venues.page.call', {phone})}
          onPress={() =>
            links
              .openPhone(phone)
              .catch(() =>
                showToast(t('venues.page.callFailure', {phone}), 'info'),
              )
          }
        />
      )}
      <IconButton
        testID="directions"
        variant="raised"
        icon="directions"
        label={t('venues.page.directions')}
        onPress={() => links.openDirections({lat, lng}).catch(showLinkFailure)}
      />
      <HomeVenueButton venueId={venue.id} />
    </View>
  );
}
