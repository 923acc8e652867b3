import {findBestLanguageTag} from 'react-native-localize';
import {LANGUAGES, type Language} from './translator';

export type LanguageSetting = Language | 'system';

/** Resolves `system` to the device's best supported language, or English. */
export function resolveLanguage(setting: LanguageSetting): Language {
  if (setting !== 'system') {
    return setting;
  }
  return findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';
}
