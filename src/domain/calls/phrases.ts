import {toCardinal as toGermanWords} from 'n2words/de-DE';
import {toCardinal as toEnglishWords} from 'n2words/en-GB';

export type CallLanguage = 'en' | 'de';

/** A referee's vocabulary. Numbers are words so that no voice reads "8." as an ordinal. */
interface Phrases {
  formatNumber(value: number): string;
  foul: string;
  frame: string;
  frameAndMatch: string;
  respottedBlack: string;
}

export const PHRASES: Record<CallLanguage, Phrases> = {
  en: {
    formatNumber: value => (value === 0 ? 'nil' : toEnglishWords(value)),
    foul: 'Foul',
    frame: 'Frame',
    frameAndMatch: 'Frame and match',
    respottedBlack: 'Respotted black',
  },
  de: {
    formatNumber: value => toGermanWords(value),
    foul: 'Foul',
    frame: 'Frame',
    frameAndMatch: 'Frame und Match',
    respottedBlack: 'Schwarz wird neu aufgesetzt',
  },
};
