import type {ReactElement} from 'react';
import {ExpandableList} from 'components/ExpandableList';
import {InviteCard} from 'components/InviteCard';
import {ListGroup} from 'components/ListGroup';
import {SectionLabel} from 'components/SectionLabel';
import {SharedResultCard} from 'components/SharedResultCard';
import type {Invite} from 'data/api';
import {useTranslation} from 'i18n';
import type {InboxSections} from '../useInboxViewModel';
import {InviteRow} from './InviteRow';

function InviteRowSection({
  label,
  invites,
}: {
  label: string;
  invites: Invite[];
}) {
  if (invites.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <ExpandableList rows={invites}>
        {visibleInvites => (
          <ListGroup>
            {visibleInvites.map(invite => (
              <InviteRow key={invite.id} invite={invite} />
            ))}
          </ListGroup>
        )}
      </ExpandableList>
    </>
  );
}

/** The sections above the conversations, beginning with what awaits the user's answer. */
export function GameSections({
  sections: {receivedInvites, sharedResults, upcomingGames, sentInvites},
}: {
  sections: InboxSections;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {receivedInvites.length > 0 && (
        <SectionLabel>{t('community.inbox.invitations')}</SectionLabel>
      )}
      <ExpandableList rows={receivedInvites}>
        {invites =>
          invites.map(invite => (
            <InviteCard key={invite.id} invite={invite} context="inbox" />
          ))
        }
      </ExpandableList>
      {sharedResults.length > 0 && (
        <SectionLabel>{t('community.inbox.results')}</SectionLabel>
      )}
      <ExpandableList rows={sharedResults}>
        {results =>
          results.map(result => (
            <SharedResultCard key={result.id} result={result} />
          ))
        }
      </ExpandableList>
      <InviteRowSection
        label={t('community.inbox.upcomingGames')}
        invites={upcomingGames}
      />
      <InviteRowSection
        label={t('community.inbox.sentInvites')}
        invites={sentInvites}
      />
    </>
  );
}
