import {useAppSelector} from 'data/redux/hooks';
import {selectUser} from 'data/session';
import {COUNTRIES, type Country} from 'domain/geography/types';
import {useServices} from 'services/context';

/** The profile's country. Before Profile Setup it is the device's region, or else the UK. */
export function useHomeCountry(): Country {
  const {locale} = useServices();
  const user = useAppSelector(selectUser);
  return (
    user?.country ??
    COUNTRIES.find(country => country === locale.getCountryCode()) ??
    'UK'
  );
}
