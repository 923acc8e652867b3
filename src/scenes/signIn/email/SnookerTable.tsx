import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {GradientFill} from 'components/GradientFill';
import {
  PositionedBalls,
  type BallPosition,
} from 'components/Illustration/PositionedBalls';
import {colors} from 'theme';
import {styles} from '../styles';

// Coordinates are in a 360 by 196 drawing, which is scaled to `width`.
const DRAWING = {width: 360, height: 196};
const BALL_SIZE = 13;
const CENTER_Y = 98;
const POCKETS = [
  [16, 16],
  [180, 12],
  [344, 16],
  [16, 180],
  [180, 184],
  [344, 180],
];

const REDS = [0, 1, 2, 3, 4].flatMap(row =>
  Array.from({length: row + 1}, (_, index) => ({
    value: 1 as const,
    x: 254 + row * BALL_SIZE * 0.88,
    y: CENTER_Y + (index - row / 2) * BALL_SIZE,
  })),
);
const OTHER_BALLS = [
  {value: 'cue', x: 66, y: 114},
  {value: 2, x: 82, y: 130},
  {value: 3, x: 82, y: 66},
  {value: 4, x: 82, y: CENTER_Y},
  {value: 5, x: 180, y: CENTER_Y},
  {value: 6, x: 240, y: CENTER_Y},
  {value: 7, x: 323, y: CENTER_Y},
] as const;
const BALLS: BallPosition[] = [...REDS, ...OTHER_BALLS].map(ball => ({
  ...ball,
  size: BALL_SIZE,
}));

/** A table set for the break-off, seen from above. */
export const SnookerTable = memo(({width}: {width: number}) => {
  const scale = width / DRAWING.width;
  const size = {width, height: DRAWING.height * scale};
  return (
    <View aria-hidden style={[styles.table, size]}>
      <GradientFill name="cloth" borderRadius={24 * scale} />
      <Svg
        {...size}
        viewBox={`0 0 ${DRAWING.width} ${DRAWING.height}`}
        style={styles.tableDrawing}>
        <Path
          d="M82 14v168M82 66a32 32 0 0 0 0 64"
          fill="none"
          stroke={colors.clothLine}
        />
        <Rect
          x={13}
          y={13}
          width={334}
          height={170}
          rx={8}
          fill="none"
          stroke={colors.clothShade}
          strokeWidth={8}
        />
        <Rect
          x={5}
          y={5}
          width={350}
          height={186}
          rx={15}
          fill="none"
          stroke={colors.cueButt}
          strokeWidth={11}
        />
        {POCKETS.map(([x, y]) => (
          <Circle
            key={`${x},${y}`}
            cx={x}
            cy={y}
            r={8}
            fill={colors.background}
            stroke={colors.goldBorder}
          />
        ))}
      </Svg>
      <PositionedBalls balls={BALLS} scale={scale} />
    </View>
  );
});
