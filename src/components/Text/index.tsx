import type {ReactElement} from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import {
  colors,
  MAX_FONT_SCALE,
  typography,
  type ColorName,
  type TextVariant,
} from 'theme';
import {getLineCorrection} from './lineMetrics';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const textProps = {maxFontSizeMultiplier: MAX_FONT_SCALE, ...props};
  const textStyle = StyleSheet.flatten<TextStyle>([
    styles.text,
    typography[variant],
    {color: colors[color], textAlign: align},
    props.adjustsFontSizeToFit && styles.fitted,
    style,
  ]);
  return (
    <NativeText
      style={[textStyle, getLineCorrection(textStyle, textProps)]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: {includeFontPadding: false},
  // A fixed line height does not shrink with the font, so an overflow would reduce it to 4 pt.
  fitted: {lineHeight: undefined},
});
