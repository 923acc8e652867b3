import type {ReactElement} from 'react';
import {Ellipse, G, Path, Rect} from 'react-native-svg';
import {colors, gradients} from 'theme';
import type {BallPosition} from './PositionedBalls';

export const CANVAS = {width: 200, height: 124};

interface Drawing {
  shapes: ReactElement;
  balls: BallPosition[];
}

const OUTLINE = {fill: colors.raised, stroke: colors.track, strokeWidth: 1.5};

function Cue({angle}: {angle: number}) {
  return (
    <G transform={`rotate(${angle} 100 56)`}>
      <Path d="M98.6 -18h2.8l1.2 104h-5.2z" fill={colors.cue} />
      <Path
        d="M97.4 86h5.2l.9 58h-7z"
        fill={colors.cueButt}
        stroke={colors.cue}
        strokeWidth={0.5}
      />
      <Rect
        x={98.6}
        y={-22}
        width={2.8}
        height={4}
        rx={1}
        fill={colors.mapPosition}
      />
    </G>
  );
}

export const drawings = {
  venue: {
    shapes: (
      <>
        <Ellipse
          cx={100}
          cy={102}
          rx={78}
          ry={20}
          fill={gradients.cloth[1]}
          stroke={colors.clothBorder}
        />
        <Path
          d="M100 104C82 82 65 64 65 39a35 35 0 0 1 70 0c0 25-17 43-35 65z"
          {...OUTLINE}
        />
      </>
    ),
    balls: [
      {value: 1, x: 100, y: 39, size: 42},
      {value: 'cue', x: 54, y: 96, size: 18},
      {value: 5, x: 146, y: 98, size: 18},
    ],
  },
  players: {
    shapes: (
      <>
        <Cue angle={48} />
        <Cue angle={-48} />
      </>
    ),
    balls: [
      {value: 'cue', x: 48, y: 58, size: 34},
      {value: 1, x: 152, y: 58, size: 34},
      {value: 7, x: 100, y: 102, size: 34},
    ],
  },
  messages: {
    shapes: (
      <>
        <Path
          d="M36 6h84a22 22 0 0 1 22 22v10a22 22 0 0 1-22 22H14V28A22 22 0 0 1 36 6z"
          {...OUTLINE}
        />
        <Path
          d="M116 70h48a22 22 0 0 1 22 22v26h-70a22 22 0 0 1-22-22v-4a22 22 0 0 1 22-22z"
          {...OUTLINE}
          fill={colors.accentTint}
          stroke={colors.headerBorder}
        />
      </>
    ),
    balls: [
      {value: 3, x: 46, y: 33, size: 24},
      {value: 4, x: 78, y: 33, size: 24},
      {value: 2, x: 110, y: 33, size: 24},
      {value: 1, x: 125, y: 94, size: 24},
      {value: 'cue', x: 157, y: 94, size: 24},
    ],
  },
  snookered: {
    shapes: (
      <>
        <Rect
          x={1}
          y={12}
          width={198}
          height={104}
          rx={24}
          fill={gradients.cloth[1]}
          stroke={colors.clothBorder}
        />
        <Path
          d="M40 84L160 44"
          stroke={colors.clothLine}
          strokeWidth={2}
          strokeDasharray="2 7"
          strokeLinecap="round"
        />
      </>
    ),
    balls: [
      {value: 'cue', x: 40, y: 84, size: 30},
      {value: 6, x: 106, y: 62, size: 30},
      {value: 1, x: 160, y: 44, size: 30},
    ],
  },
} satisfies Record<string, Drawing>;
