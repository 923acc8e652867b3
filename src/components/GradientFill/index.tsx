import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {
  Defs,
  LinearGradient,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import {gradients, type GradientName} from 'theme';

const LINEAR_END_POINTS = {
  primary: {x2: 1, y2: 0.12},
  active: {x2: 0, y2: 1},
  gold: {x2: 1, y2: 0.3},
};

interface GradientFillProps {
  name: GradientName;
  borderRadius: number;
}

/** Paints the parent's background. Render it as the parent's first child. */
export const GradientFill = memo(({name, borderRadius}: GradientFillProps) => {
  const id = useId();
  const stops = gradients[name].map((color, index, all) => (
    <Stop key={index} offset={index / (all.length - 1)} stopColor={color} />
  ));
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.clip, {borderRadius}]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          {name === 'cloth' ? (
            <RadialGradient
              id={id}
              cx={50}
              cy={0}
              r={115}
              gradientUnits="userSpaceOnUse">
              {stops}
            </RadialGradient>
          ) : (
            <LinearGradient id={id} x1={0} y1={0} {...LINEAR_END_POINTS[name]}>
              {stops}
            </LinearGradient>
          )}
        </Defs>
        <Rect width={100} height={100} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  clip: {overflow: 'hidden', pointerEvents: 'none'},
});
