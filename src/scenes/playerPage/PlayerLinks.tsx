import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ListGroup} from 'components/ListGroup';
import {ListRow} from 'components/ListRow';
import type {PlayerDetail} from 'data/api';
import {useAppSelector} from 'data/redux/hooks';
import {selectHeadToHead} from 'data/redux/statistics';
import {getOpponentKey} from 'domain/record/headToHead';
import {useTranslation} from 'i18n';

/** Links to the player's home venue, and to the user's matches against them. */
export function PlayerLinks({player}: {player: PlayerDetail}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {homeVenue} = player;
  const opponentKey = getOpponentKey({
    opponentName: player.displayName,
    opponentUserId: player.id,
  });
  const headToHead = useAppSelector(state =>
    selectHeadToHead(state, opponentKey),
  );

  return (
    <ListGroup>
      {homeVenue && (
        <ListRow
          testID="player-home-venue"
          icon="home-heart"
          title={homeVenue.name}
          subtitle={t('community.player.homeVenue')}
          onPress={() =>
            navigation.navigate('VenuePage', {venueId: homeVenue.id})
          }
        />
      )}
      {headToHead && (
        <ListRow
          testID="player-head-to-head"
          icon="sword-cross"
          title={t('community.player.headToHead')}
          subtitle={t('community.player.matchCount', {
            count: headToHead.matchCount,
          })}
          onPress={() => navigation.navigate('HeadToHead', {opponentKey})}
        />
      )}
    </ListGroup>
  );
}
