import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Ball} from 'components/Ball';
import type {BallValue} from 'domain/scoring/types';

/** `x` and `y` locate the ball's center in the parent. */
export interface BallPosition {
  value: BallValue | 'cue';
  x: number;
  y: number;
  size: number;
}

export function PositionedBalls({
  balls,
  scale = 1,
}: {
  balls: BallPosition[];
  scale?: number;
}): ReactElement[] {
  return balls.map(({value, x, y, size}) => (
    <View
      key={`${x},${y}`}
      style={[
        styles.ball,
        {left: (x - size / 2) * scale, top: (y - size / 2) * scale},
      ]}>
      <Ball value={value} size={size * scale} />
    </View>
  ));
}

const styles = StyleSheet.create({ball: {position: 'absolute'}});
