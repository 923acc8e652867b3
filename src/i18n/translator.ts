import {I18n} from 'i18n-js';
import {de} from './de';
import {en} from './en';

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

interface PluralForms {
  one: string;
  other: string;
}

/** The dotted path of every text in `Texts`. Plural forms count as one text. */
type KeyPath<Texts> = {
  [Key in keyof Texts & (string | number)]: Texts[Key] extends
    string | PluralForms
    ? `${Key}`
    : `${Key}.${KeyPath<Texts[Key]>}`;
}[keyof Texts & (string | number)];

export type TranslationKey = KeyPath<typeof en>;

/** `values` fills the `%{name}` placeholders, and `values.count` selects the plural form. */
export type Translate = (
  key: TranslationKey,
  values?: Record<string, string | number>,
) => string;

const i18n = new I18n({en, de});

const translators: Record<Language, Translate> = {
  en: (key, values) => i18n.t(key, {...values, locale: 'en'}),
  de: (key, values) => i18n.t(key, {...values, locale: 'de'}),
};

export function getTranslator(language: Language): Translate {
  return translators[language];
}
