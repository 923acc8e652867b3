import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {ExpandableList} from 'components/ExpandableList';
import {InviteCard} from 'components/InviteCard';
import {ListGroup} from 'components/ListGroup';
import {ListRow} from 'components/ListRow';
import {SectionFallback, type LoadStateProps} from 'components/LoadState';
import {SectionLabel} from 'components/SectionLabel';
import type {Invite, VenueReference} from 'data/api';
import {useTranslation} from 'i18n';

interface OpenInvitesProps extends LoadStateProps {
  venue: VenueReference;
  invites: Invite[] | undefined;
}

export function OpenInvites({
  venue: {id, name},
  invites,
  status,
  onRetry,
}: OpenInvitesProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <SectionLabel
        action={
          <Button
            testID="post-invite"
            size="small"
            icon="plus"
            label={t('community.venue.postInvite')}
            onPress={() =>
              navigation.navigate('InviteForm', {venue: {id, name}})
            }
          />
        }>
        {t('community.venue.openInvites')}
      </SectionLabel>
      {!invites && <SectionFallback status={status} onRetry={onRetry} />}
      {invites?.length === 0 && (
        <ListGroup testID="no-open-invites">
          <ListRow
            icon="calendar-blank-outline"
            title={t('community.venue.noInvitesTitle')}
            subtitle={t('community.venue.noInvitesMessage')}
          />
        </ListGroup>
      )}
      <ExpandableList rows={invites ?? []}>
        {visibleInvites =>
          visibleInvites.map(invite => (
            <InviteCard key={invite.id} invite={invite} context="venuePage" />
          ))
        }
      </ExpandableList>
    </>
  );
}
