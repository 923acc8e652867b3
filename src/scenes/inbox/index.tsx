import type {ReactElement} from 'react';
import {Screen} from 'components/Screen';
import {SignedOutState} from 'components/SignedOutState';
import {TabHeader} from 'components/TabHeader';
import {useSession} from 'data/session';
import {useTranslation} from 'i18n';
import {NotificationsOffButton} from './parts/NotificationsOffButton';
import {SignedInInbox} from './SignedInInbox';

export function InboxScene(): ReactElement {
  const {t} = useTranslation();
  const {status} = useSession();
  const header = (
    <TabHeader
      title={t('common.tabs.inbox')}
      actions={<NotificationsOffButton />}
    />
  );

  if (status === 'signedIn') {
    return <SignedInInbox header={header} />;
  }
  return (
    <Screen header={header}>
      <SignedOutState
        illustration="messages"
        title={t('community.inbox.signedOut.title')}
        message={t('community.inbox.signedOut.message')}
      />
    </Screen>
  );
}
