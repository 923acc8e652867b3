import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from 'components/Card';
import {NotableStar, NotableToggle} from 'components/NotableToggle';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {
  getLeader,
  getPendingColourPoints,
  getPointsRemaining,
  getScoreGap,
  isRemainingWarningActive,
  type Frame,
} from 'domain/scoring';
import {useTranslation, type TranslationKey} from 'i18n';
import {colors, spacing} from 'theme';
import type {ViewModelProps} from '../useScoreboardViewModel';
import {Figure} from './Figure';
import type {BoardProps} from './types';

function getGapLabelKey(frame: Frame): TranslationKey {
  const leader = getLeader(frame.scores);
  if (!leader) {
    return 'scoreboard.figures.level';
  }
  return leader === (frame.winner ?? frame.striker)
    ? 'scoreboard.figures.ahead'
    : 'scoreboard.figures.behind';
}

function BreakCell({viewModel}: ViewModelProps) {
  const {t} = useTranslation();
  const {frame, latestBreak} = viewModel;
  const isOnBreak = frame.breakPoints > 0;
  const figure = (
    <Figure
      testID="current-break"
      label={t('scoreboard.figures.break')}
      value={frame.breakPoints}
      color={isOnBreak ? 'gold' : 'textSecondary'}>
      {latestBreak && (
        <NotableStar isNotable={latestBreak.isNotable} size={20} />
      )}
      {latestBreak && !isOnBreak && (
        <Text variant="captionStrong" color="gold" allowFontScaling={false}>
          {latestBreak.points}
        </Text>
      )}
    </Figure>
  );
  return latestBreak ? (
    <NotableToggle
      testID="mark-notable"
      style={[styles.cell, styles.breakCell]}
      {...latestBreak}>
      {figure}
    </NotableToggle>
  ) : (
    <View accessible style={[styles.cell, styles.breakCell]}>
      {figure}
    </View>
  );
}

function RemainingCell({viewModel}: ViewModelProps) {
  const {t} = useTranslation();
  const {frame} = viewModel;
  const label = t('scoreboard.figures.remaining');
  const points = getPointsRemaining(frame);
  const pendingPoints = getPendingColourPoints(frame);
  const isWarningActive = isRemainingWarningActive(frame);
  const description = [
    `${label} ${points}`,
    pendingPoints > 0 && `+${pendingPoints}`,
    isWarningActive && t('scoreboard.figures.notEnough'),
    t('scoreboard.shots.editTable'),
  ];
  return (
    <Touchable
      testID="edit-remaining"
      aria-label={description.filter(Boolean).join(', ')}
      disabled={frame.phase !== 'playing'}
      disabledStyle={null}
      onPress={() => viewModel.setVisibleSheet('editTable')}
      style={[styles.cell, styles.remainingCell]}>
      <Figure
        testID="points-remaining"
        label={label}
        labelIcon={frame.phase === 'playing' ? 'pencil' : undefined}
        value={points}
        color={isWarningActive ? 'alert' : 'text'}>
        {pendingPoints > 0 && (
          <Text
            testID="pending-colour-points"
            variant="captionStrong"
            color="textSecondary"
            allowFontScaling={false}
            style={styles.pendingPoints}>
            {`+${pendingPoints}`}
          </Text>
        )}
      </Figure>
    </Touchable>
  );
}

export function FigureRow({viewModel, layout}: BoardProps): ReactElement {
  const {t} = useTranslation();
  const {frame} = viewModel;
  return (
    <Card style={[styles.row, {height: layout.rowHeights.figures}]}>
      {layout.variant !== 'portrait' && (
        <>
          <BreakCell viewModel={viewModel} />
          <View style={styles.divider} />
        </>
      )}
      <View accessible style={styles.cell}>
        <Figure
          testID="score-gap"
          label={t(getGapLabelKey(frame))}
          value={getScoreGap(frame.scores)}
        />
      </View>
      <View style={styles.divider} />
      <RemainingCell viewModel={viewModel} />
      <View style={styles.divider} />
      <View accessible style={styles.cell}>
        <Figure
          testID="reds-left"
          label={t('scoreboard.figures.reds')}
          value={frame.redsLeft}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', padding: 0},
  cell: {flex: 1, justifyContent: 'center'},
  breakCell: {minWidth: 86},
  remainingCell: {minWidth: 100},
  divider: {width: 1, marginVertical: 10, backgroundColor: colors.border},
  pendingPoints: {marginTop: spacing.sm},
});
