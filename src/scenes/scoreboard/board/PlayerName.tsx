import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'components/Text';
import {PLAYERS, type PerPlayer, type Player} from 'domain/scoring';
import {countCodePoints} from 'domain/text';
import {spacing, type ColorName} from 'theme';
import type {ScoreboardLayout} from '../layout';
import {FittedText} from './FittedText';

/** The panel width that one character of a full-size name needs, on average. */
const WIDTH_PER_CHARACTER = 11.5;
const WRAPPED_LINE_HEIGHT = 16;

interface PlayerNameProps {
  player: Player;
  names: PerPlayer<string>;
  color: ColorName;
  layout: ScoreboardLayout;
}

/** A name that is too long for one line wraps in smaller type. */
export function PlayerName({
  player,
  names,
  color,
  layout,
}: PlayerNameProps): ReactElement {
  const wrappedPlayers = PLAYERS.filter(
    candidate =>
      countCodePoints(names[candidate]) * WIDTH_PER_CHARACTER >
      layout.panelWidth,
  );
  const wrappedLineCount = layout.variant === 'landscape' ? 3 : 2;
  // Both panels reserve the same height, so that their scores stay aligned.
  const reservedSize = wrappedPlayers.length > 0 && {
    minHeight: wrappedLineCount * WRAPPED_LINE_HEIGHT,
  };
  const textProps = {
    variant: 'heading',
    color,
    align: 'center',
    children: names[player],
  } as const;

  return (
    <View style={[styles.container, reservedSize]}>
      {wrappedPlayers.includes(player) ? (
        <Text
          {...textProps}
          numberOfLines={wrappedLineCount}
          allowFontScaling={false}
          style={styles.wrapped}
        />
      ) : (
        <FittedText {...textProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    justifyContent: 'center',
    marginTop: 2,
    paddingHorizontal: spacing.xs,
  },
  wrapped: {fontSize: 14, lineHeight: WRAPPED_LINE_HEIGHT},
});
