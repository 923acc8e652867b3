import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Touchable} from 'components/Touchable';
import {useTranslation} from 'i18n';
import {colors, radii, sizes, spacing} from 'theme';
import {FittedText, MAX_WRAPPED_FONT_SCALE} from '../board/FittedText';
import type {ViewModelProps} from '../useScoreboardViewModel';

const FOLLOW_UPS = [
  {kind: 'freeBall', testID: 'free-ball'},
  {kind: 'playAgain', testID: 'play-again'},
  {kind: 'replaceBalls', testID: 'replace-balls'},
  {kind: 'removeRed', testID: 'remove-red'},
] as const;

interface FollowUpChipsProps extends ViewModelProps {
  /** Fits the chips into the header's title area. */
  isDense?: boolean;
}

export function FollowUpChips({
  viewModel,
  isDense = false,
}: FollowUpChipsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={[styles.row, isDense && styles.denseRow]}>
      {FOLLOW_UPS.map(({kind, testID}) => (
        <Touchable
          key={kind}
          testID={testID}
          style={[styles.chip, isDense && styles.denseChip]}
          {...viewModel.getShotControlProps({kind})}>
          <FittedText
            variant={isDense ? 'tag' : 'captionStrong'}
            align="center"
            numberOfLines={2}
            allowFontScaling={!isDense}
            maxFontSizeMultiplier={MAX_WRAPPED_FONT_SCALE}
            style={isDense && styles.denseLabel}>
            {t(`scoreboard.shots.${kind}`)}
          </FittedText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 6},
  denseRow: {gap: 2},
  chip: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 66,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.raised,
  },
  denseChip: {minWidth: 47, paddingHorizontal: 0},
  // Wrapping early keeps a label clear of the chip's border.
  denseLabel: {maxWidth: 60, letterSpacing: 0},
});
