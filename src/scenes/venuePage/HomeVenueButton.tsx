import type {ReactElement} from 'react';
import {IconButton} from 'components/IconButton';
import {useRequestToast} from 'components/RequestToast';
import {useUpdateMeMutation} from 'data/api';
import {useSession} from 'data/session';
import {useTranslation} from 'i18n';
import {styles} from './styles';

export function HomeVenueButton({
  venueId,
}: {
  venueId: string;
}): ReactElement | null {
  const {t} = useTranslation();
  const {user} = useSession();
  const showOutcome = useRequestToast();
  const [updateProfile, {isLoading}] = useUpdateMeMutation();

  if (!user?.displayName || !user.country || !user.skill) {
    return null;
  }
  const {displayName, country, skill, openToPlay} = user;
  const isHomeVenue = user.homeVenueId === venueId;

  async function toggleHomeVenue(): Promise<void> {
    const homeVenueId = isHomeVenue ? null : venueId;
    const profileInput = {displayName, country, skill, openToPlay, homeVenueId};
    await showOutcome(
      updateProfile({profileInput}).unwrap(),
      t(isHomeVenue ? 'venues.page.homeCleared' : 'venues.page.homeSet'),
    );
  }

  return (
    <IconButton
      testID="toggle-home-venue"
      variant="raised"
      icon="home-heart"
      color={isHomeVenue ? 'gold' : 'text'}
      label={t(isHomeVenue ? 'venues.page.clearHome' : 'venues.page.setHome')}
      disabled={isLoading}
      onPress={toggleHomeVenue}
      style={isHomeVenue && styles.selectedHome}
    />
  );
}
