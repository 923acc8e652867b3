import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Avatar} from 'components/Avatar';
import {Badge} from 'components/Badge';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import type {PlayerDetail} from 'data/api';
import {useTranslation} from 'i18n';
import {joinDetails} from 'i18n/format';
import {styles} from './styles';

export function ProfileCard({player}: {player: PlayerDetail}): ReactElement {
  const {t} = useTranslation();
  return (
    <Card testID="player-card" variant="cloth" style={styles.profileCard}>
      <View style={styles.avatarRing}>
        <Avatar name={player.displayName} size={72} />
      </View>
      <Text role="heading" variant="title" align="center" style={styles.name}>
        {player.displayName}
      </Text>
      <Text color="textOnCloth" align="center">
        {joinDetails([
          t(`common.skills.${player.skill}`),
          t(`common.countries.${player.country}`),
        ])}
      </Text>
      {player.openToPlay && (
        <Badge
          tone="success"
          icon="check"
          label={t('community.player.openToPlay')}
          style={styles.badge}
        />
      )}
    </Card>
  );
}
