import type {BallValue} from 'domain/scoring/types';

export const colors = {
  background: '#000000',
  bar: '#050505',
  card: '#0E0E10',
  raised: '#15161B',
  border: 'rgba(255, 255, 255, 0.08)',
  controlBorder: 'rgba(255, 255, 255, 0.12)',
  backdrop: 'rgba(0, 0, 0, 0.72)',
  transparent: 'transparent',

  text: '#FFFFFF',
  textMuted: '#B8B8BC',
  textSecondary: '#9B9B9B',
  textOnLight: '#1A1205',
  textOnCloth: '#D5EBDD',
  textOnPrimary: '#FFE9B5',

  accent: '#C91D24',
  accentTint: '#2C1013',
  activeBorder: '#E11D25',
  headerBorder: 'rgba(225, 29, 37, 0.38)',
  primaryBorder: '#FF4229',
  alert: '#FF5B57',
  alertBorder: 'rgba(255, 91, 87, 0.4)',

  gold: '#F1D48D',
  goldTint: '#2A220C',
  goldBorder: 'rgba(241, 212, 141, 0.4)',
  warning: '#F1BE4C',
  warningTint: '#1C1503',
  warningBorder: '#6B4E0C',
  success: '#3DDC84',
  successTint: '#14281E',
  successBorder: 'rgba(61, 220, 132, 0.35)',
  neutralTint: 'rgba(255, 255, 255, 0.07)',

  clothBorder: '#1F7A48',
  clothShade: 'rgba(0, 0, 0, 0.35)',
  clothLine: 'rgba(255, 255, 255, 0.28)',
  cue: '#D9B779',
  cueButt: '#3A2314',

  track: '#3A3B42',
  chartNeutral: '#6E6E6E',
  skeleton: '#1E1F25',

  mapGround: '#15181C',
  mapRadiusFill: 'rgba(201, 29, 36, 0.08)',
  mapRadiusLine: 'rgba(201, 29, 36, 0.5)',
  mapPosition: '#2FA8F0',
} as const;

export type ColorName = keyof typeof colors;

/** Gradient stops, evenly spaced from the first to the last. */
export const gradients = {
  primary: ['#6E0808', '#C4150F', '#6E0808'],
  active: ['#2B080B', '#0A0203'],
  gold: ['#2B2109', '#0D0C08'],
  cloth: ['#146B3E', '#07301C'],
} as const;

export type GradientName = keyof typeof gradients;

/** Values for the `boxShadow` style. */
export const shadows = {
  header: '0 4px 14px rgba(201, 29, 36, 0.2)',
  active: '0 0 18px rgba(225, 29, 37, 0.3)',
  primary: '0 0 20px rgba(255, 43, 20, 0.38)',
  gold: '0 0 18px rgba(241, 212, 141, 0.5)',
  ball: '0 3px 6px rgba(0, 0, 0, 0.45)',
  cloth: '0 0 36px rgba(20, 107, 62, 0.45)',
  floating: '0 8px 24px rgba(0, 0, 0, 0.7)',
} as const;

interface BallPalette {
  highlight: string;
  base: string;
  shade: string;
  text: ColorName;
}

export const ballColors: Record<BallValue | 'cue', BallPalette> = {
  1: {highlight: '#FF7D70', base: '#D3141B', shade: '#6E070B', text: 'text'},
  2: {
    highlight: '#FFF3B0',
    base: '#F5C518',
    shade: '#9A7400',
    text: 'textOnLight',
  },
  3: {highlight: '#7FE8A8', base: '#12A150', shade: '#065327', text: 'text'},
  4: {highlight: '#D29A66', base: '#8A4B1F', shade: '#42210A', text: 'text'},
  5: {highlight: '#8AB9FF', base: '#1463DF', shade: '#082F75', text: 'text'},
  6: {
    highlight: '#FFD9E8',
    base: '#FF7FB0',
    shade: '#B23E6D',
    text: 'textOnLight',
  },
  7: {highlight: '#85878E', base: '#1B1C20', shade: '#000000', text: 'text'},
  cue: {
    highlight: '#FFFFFF',
    base: '#F1EDE0',
    shade: '#97927F',
    text: 'textOnLight',
  },
};

export const avatarColors = [
  {background: '#1B2D42', text: '#96C8F5'},
  {background: '#432D1A', text: '#F7C896'},
  {background: '#1B4327', text: '#96F5B4'},
  {background: '#38214A', text: '#D9B3F7'},
  {background: '#481C2C', text: '#F9A8C4'},
  {background: '#153F42', text: '#8FE8EC'},
] as const;
