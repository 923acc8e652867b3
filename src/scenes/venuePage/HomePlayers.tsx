import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {ListGroup} from 'components/ListGroup';
import {ListRow} from 'components/ListRow';
import {SectionFallback} from 'components/LoadState';
import {PlayerRow} from 'components/PlayerRow';
import {SectionLabel} from 'components/SectionLabel';
import type {PlayerList} from 'data/community/playerLists';
import {useTranslation} from 'i18n';

export function HomePlayers({
  players,
  status,
  hasMore,
  isLoadingMore,
  loadMore,
  reload,
}: PlayerList): ReactElement {
  const {t} = useTranslation();

  return (
    <>
      <SectionLabel>{t('community.venue.homePlayers')}</SectionLabel>
      {players.length > 0 && (
        <ListGroup testID="home-players">
          {players.map(player => (
            <PlayerRow key={player.id} player={player} />
          ))}
        </ListGroup>
      )}
      {players.length === 0 && status === 'ready' && (
        <ListGroup testID="no-home-players">
          <ListRow
            icon="account-group-outline"
            title={t('community.venue.noPlayersTitle')}
            subtitle={t('community.venue.noPlayersMessage')}
          />
        </ListGroup>
      )}
      <SectionFallback status={status} onRetry={reload} />
      {hasMore && (
        <Button
          testID="more-home-players"
          size="medium"
          label={t('common.showMore')}
          loading={isLoadingMore}
          onPress={loadMore}
        />
      )}
    </>
  );
}
