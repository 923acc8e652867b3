import {getCountry, getLocales} from 'react-native-localize';
import type {LocaleService} from 'services/locale';

export const locale: LocaleService = {
  getLanguageCodes: () => getLocales().map(({languageCode}) => languageCode),
  getCountryCode: getCountry,
};
