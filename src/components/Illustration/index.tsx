import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {Ball} from 'components/Ball';
import {CANVAS, drawings} from './drawings';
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
      {balls.map(({value, x, y, size}) => (
        <View
          key={value}
          style={[styles.ball, {left: x - size / 2, top: y - size / 2}]}>
          <Ball value={value} size={size} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ball: {position: 'absolute'}});
