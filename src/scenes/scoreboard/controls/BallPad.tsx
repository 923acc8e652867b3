import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Ball} from 'components/Ball';
import {Card} from 'components/Card';
import {Touchable} from 'components/Touchable';
import {RED, type BallValue} from 'domain/scoring';
import {radii, spacing} from 'theme';
import {BALL_GAP, RED_BALL_SCALE} from '../layout';
import type {ViewModelProps} from '../useScoreboardViewModel';

const COLOUR_COLUMNS: BallValue[][] = [
  [2, 5],
  [3, 6],
  [4, 7],
];

function BallButton({
  viewModel,
  value,
  size,
}: ViewModelProps & {value: BallValue; size: number}) {
  return (
    <Touchable
      testID={`ball-${value}`}
      hitSlop={BALL_GAP / 2}
      style={[styles.ball, value === RED && styles.red]}
      pressedStyle={styles.pressed}
      disabledStyle={styles.disabled}
      {...viewModel.getShotControlProps({kind: 'pot', value})}>
      <Ball value={value} size={size} label={value} />
    </Touchable>
  );
}

export function BallPad({
  viewModel,
  ballSize,
}: ViewModelProps & {ballSize: number}): ReactElement {
  return (
    <Card variant="cloth" style={styles.pad}>
      <BallButton
        viewModel={viewModel}
        value={RED}
        size={Math.round(ballSize * RED_BALL_SCALE)}
      />
      {COLOUR_COLUMNS.map(column => (
        <View key={column[0]} style={styles.column}>
          {column.map(value => (
            <BallButton
              key={value}
              viewModel={viewModel}
              value={value}
              size={ballSize}
            />
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  pad: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: 0,
    paddingHorizontal: 6,
  },
  column: {gap: BALL_GAP},
  ball: {borderRadius: radii.pill},
  red: {marginRight: spacing.xs},
  pressed: {opacity: 0.85, transform: [{scale: 0.92}]},
  disabled: {opacity: 0.22},
});
