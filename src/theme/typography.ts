import type {TextStyle} from 'react-native';

/** PostScript names. Each weight is its own family, so never set `fontWeight`. */
export const fonts = {
  semiBold: 'Nunito-SemiBold',
  extraBold: 'Nunito-ExtraBold',
  black: 'Nunito-Black',
} as const;

/** Nunito's ascent plus descent, as a multiple of the font size. */
export const NATURAL_LINE_HEIGHT_RATIO = 1.364;

export const MAX_FONT_SCALE = 1.6;

export const typography = {
  score: {fontFamily: fonts.black, fontSize: 80, lineHeight: 92},
  scoreCompact: {fontFamily: fonts.black, fontSize: 56, lineHeight: 66},
  display: {fontFamily: fonts.black, fontSize: 40, lineHeight: 50},
  title: {fontFamily: fonts.black, fontSize: 28, lineHeight: 36},
  figure: {fontFamily: fonts.black, fontSize: 28, lineHeight: 34},
  headline: {fontFamily: fonts.extraBold, fontSize: 20, lineHeight: 28},
  heading: {fontFamily: fonts.extraBold, fontSize: 18, lineHeight: 24},
  rowTitle: {fontFamily: fonts.extraBold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21},
  bodyStrong: {fontFamily: fonts.extraBold, fontSize: 15, lineHeight: 21},
  caption: {fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18},
  captionStrong: {fontFamily: fonts.extraBold, fontSize: 13, lineHeight: 18},
  tag: {
    fontFamily: fonts.extraBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.2,
  },
  label: {
    fontFamily: fonts.extraBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
