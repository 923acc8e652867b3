import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Text} from 'components/Text';
import {getPlayerNames, PLAYERS} from 'domain/scoring';
import {useTranslation} from 'i18n';
import {styles} from '../styles';
import type {ResumableMatch} from '../usePlayViewModel';

// Beyond these limits the names do not fit beside the scores, and go above them.
const MAX_INLINE_NAME_LENGTH = 4;
const MAX_INLINE_SCORE = 99;
const MIN_INLINE_WINDOW_WIDTH = 390;

const ALIGNMENTS = {owner: 'left', opponent: 'right'} as const;

export function ScoreLine({
  match,
  state,
}: Pick<ResumableMatch, 'match' | 'state'>): ReactElement {
  const {t} = useTranslation();
  const {width, fontScale} = useWindowDimensions();
  const {
    currentFrame: {scores},
    framesWon,
  } = state;
  const names = getPlayerNames(match);
  const isInline =
    width / fontScale >= MIN_INLINE_WINDOW_WIDTH &&
    PLAYERS.every(
      player =>
        names[player].length <= MAX_INLINE_NAME_LENGTH &&
        scores[player] <= MAX_INLINE_SCORE,
    );

  const [ownerName, opponentName] = PLAYERS.map(player => (
    <Text
      key={player}
      variant={isInline ? 'heading' : 'rowTitle'}
      align={ALIGNMENTS[player]}
      numberOfLines={isInline ? 1 : 3}
      adjustsFontSizeToFit
      style={styles.playerColumn}>
      {names[player]}
    </Text>
  ));
  const [ownerScore, opponentScore] = PLAYERS.map(player => (
    <Text
      key={`${player}-score`}
      variant="display"
      align={ALIGNMENTS[player]}
      allowFontScaling={false}
      style={!isInline && styles.playerColumn}>
      {scores[player]}
    </Text>
  ));

  return (
    <View>
      {!isInline && (
        <View style={styles.scoreRow}>
          {ownerName}
          {opponentName}
        </View>
      )}
      <View style={styles.scoreRow}>
        {isInline && ownerName}
        {ownerScore}
        <View
          accessible
          role="img"
          aria-label={t('play.frameScore', framesWon)}
          style={styles.frameScore}>
          <Text
            variant="bodyStrong"
            color="textMuted"
            allowFontScaling={
              false
            }>{`${framesWon.owner} (${match.bestOf}) ${framesWon.opponent}`}</Text>
        </View>
        {opponentScore}
        {isInline && opponentName}
      </View>
    </View>
  );
}
