import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Text} from 'components/Text';
import {getPlayerNames, PLAYERS, type Player} from 'domain/scoring';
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

  const frameScore = `${framesWon.owner} (${match.bestOf}) ${framesWon.opponent}`;

  const renderName = (player: Player) => (
    <Text
      key={player}
      variant={isInline ? 'heading' : 'rowTitle'}
      align={ALIGNMENTS[player]}
      numberOfLines={isInline ? 1 : 3}
      adjustsFontSizeToFit={isInline}
      style={styles.playerName}>
      {names[player]}
    </Text>
  );
  const renderSide = (player: Player) => (
    <View style={[styles.side, player === 'opponent' && styles.opponentSide]}>
      {isInline && renderName(player)}
      <Text variant="display" allowFontScaling={false}>
        {scores[player]}
      </Text>
    </View>
  );

  return (
    <View>
      {!isInline && (
        <View style={styles.nameRow}>{PLAYERS.map(renderName)}</View>
      )}
      <View style={styles.scoreRow}>
        {renderSide('owner')}
        <View
          accessible
          role="img"
          aria-label={t('play.frameScore', framesWon)}
          style={styles.frameScore}>
          <Text variant="bodyStrong" color="textMuted" allowFontScaling={false}>
            {frameScore}
          </Text>
        </View>
        {renderSide('opponent')}
      </View>
    </View>
  );
}
