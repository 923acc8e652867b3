import {
  PixelRatio,
  Platform,
  type TextProps,
  type TextStyle,
} from 'react-native';
import {NATURAL_LINE_HEIGHT_RATIO} from 'theme';

/** Returns the styles that make `style`'s line height behave alike on every platform. */
export function getLineCorrection(
  {fontSize, lineHeight}: TextStyle,
  {allowFontScaling = true, maxFontSizeMultiplier}: TextProps,
): TextStyle | null {
  if (fontSize === undefined || lineHeight === undefined) {
    return null;
  }
  // iOS takes a short line's deficit from the top only, which raises the glyphs.
  const deficit = fontSize * NATURAL_LINE_HEIGHT_RATIO - lineHeight;
  if (Platform.OS === 'ios' && deficit > 1) {
    return {top: Math.round(deficit / 2)};
  }
  // Android applies `maxFontSizeMultiplier` to the font size but not to the line height.
  const isFontScaleCapped =
    allowFontScaling &&
    PixelRatio.getFontScale() > (maxFontSizeMultiplier ?? Infinity);
  if (Platform.OS === 'android' && isFontScaleCapped) {
    return {lineHeight: undefined};
  }
  return null;
}
