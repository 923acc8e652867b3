import type {ReactElement} from 'react';
import {LoadFailureBanner, ScreenFallback} from 'components/LoadState';
import {OfflineBanner} from 'components/OfflineBanner';
import {PagedList} from 'components/PagedList';
import {useReloadOnFocus} from 'components/PagedList/useReloadOnFocus';
import {PlayerRow} from 'components/PlayerRow';
import {SearchArea} from 'components/SearchArea';
import {SectionLabel} from 'components/SectionLabel';
import {useNearbyPlayers, type PlayerList} from 'data/community/playerLists';
import {selectIsOnline} from 'data/redux/device';
import {useAppSelector} from 'data/redux/hooks';
import {useTranslation} from 'i18n';
import {ListingBanner} from './ListingBanner';
import {NoPlayers} from './NoPlayers';

function EmptyDirectory({search: {status, reload}}: {search: PlayerList}) {
  // Without a search location, SearchArea fills the screen with its prompt.
  if (status === 'idle') {
    return null;
  }
  return status === 'ready' ? (
    <NoPlayers />
  ) : (
    <ScreenFallback status={status} onRetry={reload} />
  );
}

export function PlayerDirectory(): ReactElement {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const search = useNearbyPlayers();
  useReloadOnFocus(search.reload);

  return (
    <PagedList
      testID="player-list"
      rows={search.players}
      getKey={player => player.id}
      renderRow={player => <PlayerRow player={player} />}
      paging={search}
      header={
        <>
          {!isOnline && search.status === 'idle' && (
            <OfflineBanner message={t('community.offlineMessage')} />
          )}
          {isOnline && <ListingBanner />}
          <SearchArea />
          {search.players.length > 0 && (
            <>
              <LoadFailureBanner
                status={search.status}
                onRetry={search.reload}
              />
              <SectionLabel>{t('community.players.heading')}</SectionLabel>
            </>
          )}
        </>
      }
      emptyState={<EmptyDirectory search={search} />}
    />
  );
}
