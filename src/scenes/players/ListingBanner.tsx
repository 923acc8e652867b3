import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {useSession} from 'data/session';
import {useTranslation} from 'i18n';

/** Says what the profile lacks for other players to find the user. */
export function ListingBanner(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {user} = useSession();
  const editProfile = {
    testID: 'complete-listing',
    onPress: () => navigation.navigate('Profile'),
  };

  if (!user?.openToPlay) {
    return (
      <Banner
        testID="not-listed"
        icon="eye-off-outline"
        message={t('community.players.hidden')}
        action={{...editProfile, label: t('community.players.changeListing')}}
      />
    );
  }
  if (user.homeVenueId === undefined && user.areaLat === undefined) {
    return (
      <Banner
        testID="listing-location-needed"
        tone="warning"
        icon="map-marker-question-outline"
        message={t('community.players.locationNeeded')}
        action={{...editProfile, label: t('community.players.setLocation')}}
      />
    );
  }
  return null;
}
