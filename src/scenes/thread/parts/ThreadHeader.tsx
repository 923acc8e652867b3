import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Avatar} from 'components/Avatar';
import {Header} from 'components/Header';
import {PlayerMenu} from 'components/PlayerMenu';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {PlayerReference} from 'data/api';
import {useTranslation} from 'i18n';
import {styles} from '../styles';

export function ThreadHeader({
  player,
}: {
  player?: PlayerReference;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (!player) {
    return <Header title={t('community.thread.title')} />;
  }
  const {id: playerId, displayName: name} = player;
  return (
    <Header actions={<PlayerMenu player={player} />}>
      <Touchable
        testID="thread-player"
        aria-label={t('community.player.openProfile', {name})}
        onPress={() => navigation.navigate('PlayerPage', {playerId})}
        style={styles.title}>
        <Avatar name={name} size={32} />
        <Text variant="heading" numberOfLines={1} style={styles.titleText}>
          {name}
        </Text>
      </Touchable>
    </Header>
  );
}
