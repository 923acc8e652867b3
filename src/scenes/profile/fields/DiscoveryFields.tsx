import type {ReactElement} from 'react';
import {useController, useWatch, type Control} from 'react-hook-form';
import {Banner} from 'components/Banner';
import {ListGroup} from 'components/ListGroup';
import {ToggleRow} from 'components/ToggleRow';
import {VenueField} from 'components/VenueField';
import {useTranslation} from 'i18n';
import type {ProfileFormValues} from '../profileForm';
import {styles} from '../styles';
import {AreaField} from './AreaField';

/** The fields that decide whether, and where, other players find the user. */
export function DiscoveryFields({
  control,
}: {
  control: Control<ProfileFormValues>;
}): ReactElement {
  const {t} = useTranslation();
  const country = useWatch({control, name: 'country'});
  const openToPlay = useController({control, name: 'openToPlay'}).field;
  const homeVenue = useController({control, name: 'homeVenue'}).field;
  const area = useController({control, name: 'area'}).field;

  return (
    <>
      <ListGroup style={styles.discovery}>
        <ToggleRow
          testID="open-to-play"
          icon="account-group-outline"
          title={t('account.profile.openToPlay')}
          subtitle={t('account.profile.openToPlayHint')}
          value={openToPlay.value}
          onChange={openToPlay.onChange}
        />
        <VenueField
          testID="home-venue"
          label={t('account.profile.homeVenue')}
          value={homeVenue.value}
          onChange={homeVenue.onChange}
        />
        <AreaField
          country={country}
          value={area.value}
          onChange={area.onChange}
        />
      </ListGroup>
      {openToPlay.value && !homeVenue.value && !area.value && (
        <Banner message={t('account.profile.locationNeeded')} />
      )}
    </>
  );
}
