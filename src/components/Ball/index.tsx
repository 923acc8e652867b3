import {memo, useId} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import Svg, {Circle, Defs, RadialGradient, Stop} from 'react-native-svg';
import type {BallValue} from 'domain/scoring/types';
import {ballColors, colors, fonts, radii, shadows} from 'theme';

interface BallProps {
  value: BallValue | 'cue';
  size: number;
  /** Text on the ball, such as its value. */
  label?: string | number;
}

/** A decorative ball, lit from the top left. The parent supplies the accessible label. */
export const Ball = memo(({value, size, label}: BallProps) => {
  const gradientId = useId();
  const palette = ballColors[value];
  return (
    <View aria-hidden style={[styles.ball, {width: size, height: size}]}>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 100 100"
        style={styles.surface}>
        <Defs>
          <RadialGradient
            id={gradientId}
            cx={33}
            cy={26}
            r={82}
            gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={palette.highlight} />
            <Stop offset={0.45} stopColor={palette.base} />
            <Stop offset={1} stopColor={palette.shade} />
          </RadialGradient>
        </Defs>
        <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
        <Circle
          cx={50}
          cy={50}
          r={50 - 50 / size}
          fill="none"
          stroke={colors.controlBorder}
          strokeWidth={100 / size}
        />
      </Svg>
      {label !== undefined && (
        <Text
          allowFontScaling={false}
          style={[
            styles.label,
            {color: colors[palette.text], fontSize: size * 0.39},
          ]}>
          {label}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  ball: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    boxShadow: shadows.ball,
  },
  surface: {position: 'absolute'},
  label: {fontFamily: fonts.black},
});
