import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {useAnnouncement} from 'components/Text/useAnnouncement';
import {formatScore, listBreaks, type Player} from 'domain/scoring';
import {useTranslation} from 'i18n';
import {joinDetails} from 'i18n/format';
import {colors, radii} from 'theme';
import {Figure} from '../board/Figure';
import {FittedText, MAX_WRAPPED_FONT_SCALE} from '../board/FittedText';
import type {ViewModelProps} from '../useScoreboardViewModel';
import {cardStyles} from './cardStyles';

export function FrameResultCard({
  viewModel,
  winner,
}: ViewModelProps & {winner: Player}): ReactElement {
  const {t} = useTranslation();
  const {frame, names, matchState} = viewModel;
  const {framesWon} = matchState;
  const isMatchDecided = matchState.winner !== null;
  const headline = t(
    isMatchDecided ? 'scoreboard.result.match' : 'scoreboard.result.frame',
    {name: names[winner]},
  );
  useAnnouncement(headline);
  const highestBreak = Math.max(
    0,
    ...listBreaks(frame).map(({points}) => points),
  );
  const action = isMatchDecided
    ? {
        testID: 'open-summary',
        label: t('scoreboard.result.summary'),
        onPress: viewModel.openSummary,
      }
    : {
        testID: 'next-frame',
        label: t('scoreboard.result.nextFrame'),
        onPress: viewModel.openNextFrame,
      };

  return (
    <Card
      testID="frame-result"
      variant="gold"
      borderRadius={radii.lg}
      style={cardStyles.card}>
      <View accessible aria-live="polite" style={cardStyles.row}>
        <View style={styles.trophy}>
          <Icon name="trophy" size={24} color="gold" />
        </View>
        <View style={cardStyles.flexible}>
          <FittedText
            variant="heading"
            color="gold"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_WRAPPED_FONT_SCALE}>
            {headline}
          </FittedText>
          <FittedText color="textMuted">
            {joinDetails([
              formatScore(frame.scores),
              `${t('scoreboard.panel.frames')} ${formatScore(framesWon)}`,
            ])}
          </FittedText>
        </View>
      </View>
      <View style={cardStyles.row}>
        <View accessible style={styles.highBreak}>
          <Figure
            testID="frame-high-break"
            label={t('scoreboard.result.highBreak')}
            value={highestBreak}
            color="gold"
          />
        </View>
        <Button
          variant="primary"
          size="regular"
          numberOfLines={1}
          style={styles.action}
          {...action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  trophy: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.goldBorder,
    backgroundColor: colors.goldTint,
  },
  // This keeps the button clear of the red's position, so that the second tap
  // of a double tap lands on the new frame's disabled colours.
  highBreak: {width: '34%'},
  action: {flex: 1, minHeight: 56},
});
