import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {BallCounts} from 'components/BallCounts';
import {Card} from 'components/Card';
import {
  formatNotableLabel,
  NotableStar,
  NotableToggle,
} from 'components/NotableToggle';
import {Text} from 'components/Text';
import {countCodePoints} from 'domain/text';
import {useTranslation} from 'i18n';
import {colors, radii} from 'theme';
import {ROW_HEIGHTS} from '../layout';
import type {ViewModelProps} from '../useScoreboardViewModel';
import {FittedText} from './FittedText';

/** With a longer name, the mark button's label needs smaller type. */
const MAX_FULL_SIZE_NAME_LENGTH = 14;

/** The break in progress with its balls, or the offer to mark the last break. */
export function CurrentBreakRow({
  viewModel: {frame, latestBreak, breakBallCounts},
}: ViewModelProps): ReactElement {
  const {t} = useTranslation();
  const isOnBreak = frame.breakPoints > 0;
  return (
    <Card style={styles.row}>
      <View accessible style={styles.figure}>
        <FittedText variant="label" color="textSecondary">
          {t('scoreboard.figures.break')}
        </FittedText>
        <Text
          testID="current-break"
          variant="figure"
          color={isOnBreak ? 'gold' : 'textSecondary'}
          allowFontScaling={false}
          style={styles.points}>
          {frame.breakPoints}
        </Text>
      </View>
      {breakBallCounts && (
        <BallCounts counts={breakBallCounts} style={styles.balls} />
      )}
      {latestBreak && isOnBreak && (
        <NotableToggle testID="mark-notable" {...latestBreak} />
      )}
      {latestBreak && !isOnBreak && (
        <NotableToggle
          testID="mark-notable"
          style={styles.markButton}
          {...latestBreak}>
          <NotableStar isNotable={latestBreak.isNotable} color="gold" />
          <FittedText
            variant={
              countCodePoints(latestBreak.playerName) >
              MAX_FULL_SIZE_NAME_LENGTH
                ? 'captionStrong'
                : 'bodyStrong'
            }
            color="gold"
            numberOfLines={2}
            style={styles.markLabel}>
            {formatNotableLabel(latestBreak, t)}
          </FittedText>
        </NotableToggle>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    height: ROW_HEIGHTS.break,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 0,
    paddingRight: 0,
  },
  figure: {width: 64},
  points: {fontSize: 34, lineHeight: 39},
  balls: {flex: 1, flexWrap: 'nowrap', justifyContent: 'center', columnGap: 6},
  markButton: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginRight: 10,
    paddingHorizontal: 14,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.raised,
  },
  markLabel: {flexShrink: 1},
});
