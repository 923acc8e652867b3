import type {ReactElement} from 'react';
import {Screen} from 'components/Screen';
import {SignedOutState} from 'components/SignedOutState';
import {TabHeader} from 'components/TabHeader';
import {useSession} from 'data/session';
import {useTranslation} from 'i18n';
import {VenueDirectory} from './VenueDirectory';

export function VenuesScene(): ReactElement {
  const {t} = useTranslation();
  const {status} = useSession();

  if (status === 'signedIn') {
    return <VenueDirectory />;
  }
  return (
    <Screen header={<TabHeader title={t('common.tabs.venues')} />}>
      <SignedOutState
        illustration="venue"
        title={t('venues.signedOut.title')}
        message={t('venues.signedOut.message')}
      />
    </Screen>
  );
}
