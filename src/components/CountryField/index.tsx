import type {ReactElement} from 'react';
import {ChipGroup} from 'components/ChipGroup';
import {COUNTRIES, type Country} from 'domain/geography/types';
import {useTranslation} from 'i18n';

interface CountryFieldProps {
  label: string;
  value: Country;
  onChange: (country: Country) => void;
}

export function CountryField(props: CountryFieldProps): ReactElement {
  const {t} = useTranslation();
  const options = COUNTRIES.map(value => ({
    value,
    label: t(`common.countries.${value}`),
    testID: `country-${value}`,
  }));
  return <ChipGroup layout="grid" options={options} {...props} />;
}
