import {createContext, useContext} from 'react';
import {resolveLanguage} from './language';
import {getTranslator, type Language, type Translate} from './translator';

/** The default serves components that render outside the store's provider. */
export const LanguageContext = createContext(resolveLanguage('system'));

export function useTranslation(): {t: Translate; language: Language} {
  const language = useContext(LanguageContext);
  return {t: getTranslator(language), language};
}
