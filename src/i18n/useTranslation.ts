import {createContext, useContext} from 'react';
import {DEFAULT_LANGUAGE} from './language';
import {getTranslator, type Language, type Translate} from './translator';

export const LanguageContext = createContext<Language>(DEFAULT_LANGUAGE);

export function useTranslation(): {t: Translate; language: Language} {
  const language = useContext(LanguageContext);
  return {t: getTranslator(language), language};
}
