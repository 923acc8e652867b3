import type {PropsWithChildren, ReactElement} from 'react';
import {useAppSelector} from 'data/redux/hooks';
import {selectSettings} from 'data/redux/settings';
import {useServices} from 'services/context';
import {resolveLanguage} from './language';
import {LanguageContext} from './useTranslation';

export function LanguageProvider({children}: PropsWithChildren): ReactElement {
  const {locale} = useServices();
  const setting = useAppSelector(state => selectSettings(state).language);
  return (
    <LanguageContext
      value={resolveLanguage(setting, locale.getLanguageCodes())}>
      {children}
    </LanguageContext>
  );
}
