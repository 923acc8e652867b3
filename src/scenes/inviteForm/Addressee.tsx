import type {ReactElement} from 'react';
import {Avatar} from 'components/Avatar';
import {ListGroup} from 'components/ListGroup';
import {ListRow} from 'components/ListRow';
import {useTranslation} from 'i18n';
import type {RootStackParamList} from 'navigation/routes';

/** The player who gets the invite, or the venue whose page shows it. */
export function Addressee({
  params,
}: {
  params: RootStackParamList['InviteForm'];
}): ReactElement {
  const {t} = useTranslation();
  return (
    <ListGroup>
      {'recipient' in params ? (
        <ListRow
          leading={<Avatar name={params.recipient.displayName} />}
          title={params.recipient.displayName}
          subtitle={t('community.inviteForm.direct.explanation')}
        />
      ) : (
        <ListRow
          icon="map-marker-outline"
          title={params.venue.name}
          subtitle={t('community.inviteForm.open.explanation')}
        />
      )}
    </ListGroup>
  );
}
