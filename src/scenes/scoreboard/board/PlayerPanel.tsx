import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from 'components/Badge';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {getSnookersNeeded, type Player} from 'domain/scoring';
import {useTranslation} from 'i18n';
import {radii, spacing} from 'theme';
import {FittedText} from './FittedText';
import {PersonalBestBadge} from './PersonalBestBadge';
import {PlayerName} from './PlayerName';
import type {BoardProps} from './types';

/** Reserved for the lines that come and go, so that the score stays in place. */
const SLOT_LINE_HEIGHT = 22;

export function PlayerPanel({
  player,
  viewModel,
  layout,
}: BoardProps & {player: Player}): ReactElement {
  const {t} = useTranslation();
  const {frame, matchState, names} = viewModel;
  const isAtTable = frame.phase === 'playing' && frame.striker === player;
  const personalBest = player === 'owner' ? viewModel.newPersonalBest : null;
  const isHighlighted = frame.winner === player || personalBest !== null;
  const inactiveVariant = isHighlighted ? 'gold' : 'plain';
  const color = isAtTable || isHighlighted ? 'text' : 'textMuted';
  const lineCount = layout.variant === 'landscape' ? 2 : 1;
  const slotSize = {height: lineCount * SLOT_LINE_HEIGHT};
  const snookers = getSnookersNeeded(frame);

  return (
    <Card
      accessible
      testID={`panel-${player}`}
      variant={isAtTable ? 'active' : inactiveVariant}
      borderRadius={radii.lg}
      style={styles.panel}>
      <View style={[styles.badgeSlot, slotSize]}>
        {personalBest !== null ? (
          <PersonalBestBadge points={personalBest} />
        ) : (
          isAtTable && <Badge label={t('scoreboard.panel.atTable')} />
        )}
      </View>
      <PlayerName player={player} names={names} color={color} layout={layout} />
      <Text
        testID={`score-${player}`}
        variant={layout.scoreVariant}
        color={color}
        align="center"
        allowFontScaling={false}
        style={styles.score}>
        {frame.scores[player]}
      </Text>
      <View style={styles.frames}>
        <FittedText variant="caption" color={color}>
          {t('scoreboard.panel.frames')}
        </FittedText>
        <Text
          testID={`frames-${player}`}
          variant="heading"
          color={color}
          allowFontScaling={false}>
          {matchState.framesWon[player]}
        </Text>
      </View>
      <View style={[styles.snookersSlot, slotSize]}>
        {snookers?.player === player && (
          <FittedText
            testID="snookers-needed"
            variant="captionStrong"
            color="alert"
            numberOfLines={lineCount}
            align="center">
            {t('scoreboard.panel.snookersNeeded', {count: snookers.count})}
          </FittedText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    justifyContent: 'center',
    padding: 0,
    paddingTop: spacing.xs,
  },
  badgeSlot: {
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  // Digits have no descenders, so the line's own spacing is surplus.
  score: {marginVertical: -spacing.xs},
  frames: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  snookersSlot: {paddingHorizontal: spacing.sm},
});
