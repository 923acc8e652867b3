import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Card} from 'components/Card';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {
  getOtherPlayer,
  PLAYERS,
  type PerPlayer,
  type Player,
} from 'domain/scoring';
import {countCodePoints} from 'domain/text';
import {spacing} from 'theme';

/** The longest name that fits beside one-digit scores. Others go below the score. */
const MAX_INLINE_NAME_LENGTH = 7;

export interface ResultCardProps {
  icon: IconName;
  headline: string;
  names: PerPlayer<string>;
  scores: PerPlayer<number>;
  /** The other player is dimmed. Null dims neither. */
  leader: Player | null;
  details: string[];
}

export function ResultCard({
  icon,
  headline,
  names,
  scores,
  leader,
  details,
}: ResultCardProps): ReactElement {
  const {fontScale} = useWindowDimensions();
  const areNamesInline = PLAYERS.every(
    player =>
      scores[player] < 10 &&
      countCodePoints(names[player]) * fontScale <= MAX_INLINE_NAME_LENGTH,
  );
  const getColor = (player: Player) =>
    leader === getOtherPlayer(player) ? 'textSecondary' : 'text';
  const renderName = (player: Player) => (
    <Text
      key={player}
      variant="heading"
      color={getColor(player)}
      align="center"
      style={styles.name}>
      {names[player]}
    </Text>
  );

  return (
    <Card variant="active" style={styles.card}>
      <View style={styles.row}>
        <Icon name={icon} color="gold" />
        <Text
          role="heading"
          variant="bodyStrong"
          color="gold"
          style={styles.headline}>
          {headline}
        </Text>
      </View>
      <View style={styles.row}>
        {areNamesInline && renderName('owner')}
        <Text
          testID="result-score"
          variant="scoreCompact"
          color="textSecondary"
          allowFontScaling={false}>
          <Text variant="scoreCompact" color={getColor('owner')}>
            {scores.owner}
          </Text>
          –
          <Text variant="scoreCompact" color={getColor('opponent')}>
            {scores.opponent}
          </Text>
        </Text>
        {areNamesInline && renderName('opponent')}
      </View>
      {!areNamesInline && (
        <View style={styles.names}>{PLAYERS.map(renderName)}</View>
      )}
      {details.map(line => (
        <Text key={line} variant="caption" color="textSecondary" align="center">
          {line}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 1},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  headline: {flexShrink: 1, textAlign: 'center'},
  names: {flexDirection: 'row', gap: spacing.lg, marginBottom: spacing.sm},
  name: {flex: 1},
});
