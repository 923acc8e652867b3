import type {ReactElement} from 'react';
import {Screen} from 'components/Screen';
import {SignedOutState} from 'components/SignedOutState';
import {TabHeader} from 'components/TabHeader';
import {useSession} from 'data/session';
import {useTranslation} from 'i18n';
import {PlayerDirectory} from './PlayerDirectory';

export function PlayersScene(): ReactElement {
  const {t} = useTranslation();
  const isSignedIn = useSession().status === 'signedIn';
  return (
    <Screen
      scroll={!isSignedIn}
      header={<TabHeader title={t('common.tabs.players')} />}>
      {isSignedIn ? (
        <PlayerDirectory />
      ) : (
        <SignedOutState
          illustration="players"
          title={t('community.players.signedOut.title')}
          message={t('community.players.signedOut.message')}
        />
      )}
    </Screen>
  );
}
