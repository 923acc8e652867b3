import {LANGUAGES, type Language} from './translator';

type LanguageSetting = Language | 'system';

export const DEFAULT_LANGUAGE: Language = 'en';

function isLanguage(code: string): code is Language {
  return LANGUAGES.some(language => language === code);
}

/** Resolves `system` to the first supported entry of `deviceLanguageCodes`. */
export function resolveLanguage(
  setting: LanguageSetting,
  deviceLanguageCodes: string[],
): Language {
  return [setting, ...deviceLanguageCodes].find(isLanguage) ?? DEFAULT_LANGUAGE;
}
