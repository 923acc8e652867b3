import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Avatar} from 'components/Avatar';
import {Badge} from 'components/Badge';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {StatRow} from 'components/StatRow';
import {Text} from 'components/Text';
import type {PlayerDetail} from 'data/api';
import {useTranslation} from 'i18n';
import {joinDetails} from 'i18n/format';
import {styles} from './styles';

function BestBreakCard({points}: {points: number | undefined}) {
  const {t} = useTranslation();
  return (
    <Card
      accessible
      variant={points ? 'gold' : 'plain'}
      style={styles.breakCard}>
      <Icon
        name="trophy-outline"
        size={28}
        color={points ? 'gold' : 'textSecondary'}
      />
      <Text variant="rowTitle" style={styles.breakLabel}>
        {t('record.highestBreak')}
      </Text>
      {points ? (
        <Text testID="player-best-break" variant="display" color="gold">
          {points}
        </Text>
      ) : (
        <Text variant="caption" color="textSecondary">
          {t('community.player.noBreak')}
        </Text>
      )}
    </Card>
  );
}

/** The name and statistics that every signed-in user can see. */
export function PlayerProfile({player}: {player: PlayerDetail}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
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
      <BestBreakCard points={player.bestBreak} />
      <StatRow
        stats={[
          {
            label: t('community.player.matches'),
            value: player.matchCount,
            testID: 'player-matches',
          },
          {
            label: t('record.outcomes.won'),
            value: player.winCount,
            testID: 'player-wins',
          },
          {
            label: t('record.outcomes.lost'),
            value: player.lossCount,
            testID: 'player-losses',
          },
        ]}
      />
    </>
  );
}
