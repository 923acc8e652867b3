import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ExpandableList} from 'components/ExpandableList';
import {Icon} from 'components/Icon';
import {ListGroup} from 'components/ListGroup';
import {Text} from 'components/Text';
import type {SignificantBreak} from 'domain/record/matchReport';
import type {FrameResult, MatchSummary} from 'domain/record/types';
import type {Player} from 'domain/scoring';
import {useTranslation} from 'i18n';
import {joinDetails} from 'i18n/format';
import {spacing} from 'theme';

/** A best of 11 is shown in full. */
const INITIAL_FRAME_COUNT = 11;

interface FrameSideProps {
  player: Player;
  score: number;
  winner: Player | null;
  frameBreaks: SignificantBreak[];
}

function FrameSide({player, score, winner, frameBreaks}: FrameSideProps) {
  const directionStyle = player === 'opponent' && styles.reversed;
  return (
    <View style={[styles.side, directionStyle]}>
      <View
        style={[styles.breaks, player === 'opponent' && styles.alignedRight]}>
        {frameBreaks
          .filter(matchBreak => matchBreak.player === player)
          .map(({shotIndex, points, notable}) => (
            <View key={shotIndex} style={styles.break}>
              <Text variant="caption" color="gold">
                {points}
              </Text>
              {notable && <Icon name="star" size={13} color="gold" />}
            </View>
          ))}
      </View>
      <Text
        variant="heading"
        color={winner === player ? 'text' : 'textSecondary'}>
        {score}
      </Text>
    </View>
  );
}

interface FrameTableProps {
  match: MatchSummary;
  breaks: SignificantBreak[];
}

function FrameRow({
  match,
  breaks,
  frame,
}: FrameTableProps & {frame: FrameResult}) {
  const {t} = useTranslation();
  const {number, scoreOwner, scoreOpponent, winner} = frame;
  const frameBreaks = breaks.filter(({frameNumber}) => frameNumber === number);
  const title = t('common.frameNumber', {number});
  const remark = winner === null && t('record.match.unfinishedFrame');
  const scores = `${match.ownerName} ${scoreOwner}, ${match.opponentName} ${scoreOpponent}`;
  return (
    <View
      accessible
      role="group"
      aria-label={joinDetails([`${title}: ${scores}`, remark])}
      style={styles.row}>
      <FrameSide
        player="owner"
        score={scoreOwner}
        winner={winner}
        frameBreaks={frameBreaks}
      />
      <View style={styles.title}>
        <Text variant="label" color="textSecondary">
          {title}
        </Text>
        {remark && (
          <Text variant="tag" color="warning">
            {remark}
          </Text>
        )}
      </View>
      <FrameSide
        player="opponent"
        score={scoreOpponent}
        winner={winner}
        frameBreaks={frameBreaks}
      />
    </View>
  );
}

/** Each frame's score, with the players' significant breaks at the edges. */
export function FrameTable({
  match,
  breaks,
}: FrameTableProps): ReactElement | null {
  if (match.frames.length === 0) {
    return null;
  }
  return (
    <ExpandableList rows={match.frames} initialRowCount={INITIAL_FRAME_COUNT}>
      {frames => (
        <ListGroup>
          {frames.map(frame => (
            <FrameRow
              key={frame.number}
              match={match}
              breaks={breaks}
              frame={frame}
            />
          ))}
        </ListGroup>
      )}
    </ExpandableList>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 9,
    paddingHorizontal: spacing.lg,
  },
  title: {alignItems: 'center', minWidth: 100, paddingHorizontal: spacing.sm},
  side: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  reversed: {flexDirection: 'row-reverse'},
  breaks: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
  alignedRight: {justifyContent: 'flex-end'},
  break: {flexDirection: 'row', alignItems: 'center', gap: 2},
});
