import type {ReactElement} from 'react';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {StatRow} from 'components/StatRow';
import {Text} from 'components/Text';
import type {PlayerDetail} from 'data/api';
import {useTranslation} from 'i18n';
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

export function PlayerStatistics({
  player,
}: {
  player: PlayerDetail;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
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
