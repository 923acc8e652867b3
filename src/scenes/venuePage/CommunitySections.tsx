import type {ReactElement} from 'react';
import {RetryCard} from 'components/RetryCard';
import {
  useGetBreakBoardQuery,
  useListVenueInvitesQuery,
  type VenueReference,
} from 'data/api';
import {useLoadStatus} from 'data/api/useLoadStatus';
import {useHomePlayers} from 'data/community/playerLists';
import {useTranslation} from 'i18n';
import {BreakBoard} from './BreakBoard';
import {HomePlayers} from './HomePlayers';
import {OpenInvites} from './OpenInvites';

const QUERY_OPTIONS = {refetchOnMountOrArgChange: true};

/** Each section has its own error state. If none loaded, one card replaces all three. */
export function CommunitySections({
  venue,
}: {
  venue: VenueReference;
}): ReactElement {
  const {t} = useTranslation();
  const invitesQuery = useListVenueInvitesQuery({id: venue.id}, QUERY_OPTIONS);
  const invitesStatus = useLoadStatus(invitesQuery);
  const invites = invitesQuery.currentData?.invites;
  const playerList = useHomePlayers(venue.id);
  const boardQuery = useGetBreakBoardQuery({id: venue.id}, QUERY_OPTIONS);
  const boardStatus = useLoadStatus(boardQuery);
  const boardEntries = boardQuery.currentData?.entries;

  const hasData = invites || boardEntries || playerList.players.length > 0;
  const haveAllFailed = [invitesStatus, playerList.status, boardStatus].every(
    status => status === 'failed' || status === 'offline',
  );

  function reloadSections(): void {
    invitesQuery.refetch();
    playerList.reload();
    boardQuery.refetch();
  }

  if (haveAllFailed && !hasData) {
    return (
      <RetryCard
        title={t('venues.page.sectionsFailure')}
        onRetry={reloadSections}
      />
    );
  }
  return (
    <>
      <OpenInvites
        venue={venue}
        invites={invites}
        status={invitesStatus}
        onRetry={invitesQuery.refetch}
      />
      <HomePlayers {...playerList} />
      <BreakBoard
        entries={boardEntries}
        status={boardStatus}
        onRetry={boardQuery.refetch}
      />
    </>
  );
}
