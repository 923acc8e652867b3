import {getCountry, getLocales, uses24HourClock} from 'react-native-localize';
import type {LocaleService} from 'services/locale';

export const locale: LocaleService = {
  getLanguageCodes: () => getLocales().map(({languageCode}) => languageCode),
  getCountryCode: getCountry,
  uses24HourClock,
};
