import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Avatar} from 'components/Avatar';
import {ListRow} from 'components/ListRow';
import {Text} from 'components/Text';
import type {Player} from 'data/api';
import {useTranslation} from 'i18n';
import {usePlayerName} from './usePlayerName';

/** A player's name, skill and best break, which opens Player Page. */
export function PlayerRow({player}: {player: Player}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const name = usePlayerName(player);
  return (
    <ListRow
      testID="player-row"
      leading={<Avatar name={player.displayName} />}
      title={name}
      subtitle={t(`common.skills.${player.skill}`)}
      trailing={
        <View>
          <Text
            variant="heading"
            color={player.bestBreak ? 'gold' : 'textSecondary'}
            align="right">
            {player.bestBreak ?? '–'}
          </Text>
          <Text variant="label" color="textSecondary">
            {t('community.players.bestBreak')}
          </Text>
        </View>
      }
      onPress={() => navigation.navigate('PlayerPage', {playerId: player.id})}
    />
  );
}
