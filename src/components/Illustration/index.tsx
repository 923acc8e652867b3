import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg from 'react-native-svg';
import {CANVAS, drawings} from './drawings';
import {PositionedBalls} from './PositionedBalls';
import {Rack} from './Rack';

export type IllustrationName = 'rack' | keyof typeof drawings;

export function Illustration({name}: {name: IllustrationName}): ReactElement {
  if (name === 'rack') {
    return <Rack />;
  }
  const {shapes, balls} = drawings[name];
  return (
    <View aria-hidden style={CANVAS}>
      <Svg {...CANVAS}>{shapes}</Svg>
      <PositionedBalls balls={balls} />
    </View>
  );
}
