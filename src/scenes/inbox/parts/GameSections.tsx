import type {ReactElement} from 'react';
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
      <ListGroup>
        {invites.map(invite => (
          <InviteRow key={invite.id} invite={invite} />
        ))}
      </ListGroup>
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
      {receivedInvites.map(invite => (
        <InviteCard key={invite.id} invite={invite} context="inbox" />
      ))}
      {sharedResults.length > 0 && (
        <SectionLabel>{t('community.inbox.results')}</SectionLabel>
      )}
      {sharedResults.map(result => (
        <SharedResultCard key={result.id} result={result} />
      ))}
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
