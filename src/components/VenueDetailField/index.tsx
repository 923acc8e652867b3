import type {ReactElement} from 'react';
import {
  useFormState,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {FormTextField} from 'components/FormTextField';
import {VENUE_LIMITS, type VenueErrorCode} from 'domain/venue/venueSchema';
import {useTranslation} from 'i18n';

const INPUT_PROPS = {
  name: {autoCapitalize: 'words'},
  address: {autoCapitalize: 'words'},
  tables: {inputMode: 'numeric'},
  phone: {inputMode: 'tel'},
} as const;

interface VenueDetailFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: keyof typeof INPUT_PROPS & FieldPathByValue<Values, string>;
}

/** One of a venue's text fields, with its label, keyboard and error text. */
export function VenueDetailField<Values extends FieldValues, Output>({
  control,
  name,
}: VenueDetailFieldProps<Values, Output>): ReactElement {
  const {t} = useTranslation();
  const {errors} = useFormState({control, name});
  const detail: keyof typeof INPUT_PROPS = name;
  const errorCode = errors[name]?.message as VenueErrorCode | undefined;
  return (
    <FormTextField
      testID={`venue-${detail}`}
      control={control}
      name={name}
      label={t(`venues.form.${detail}`)}
      placeholder={t(`venues.form.${detail}Placeholder`)}
      error={
        errorCode &&
        t(`venues.form.errors.${errorCode}`, {count: VENUE_LIMITS[detail]})
      }
      // Autofill would offer the user's own name, address and number.
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      {...INPUT_PROPS[detail]}
    />
  );
}
