import type {ComponentProps, ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import {FormTextField} from 'components/FormTextField';
import {useTranslation} from 'i18n';
import {getNameErrorMessage} from 'i18n/nameErrors';

/** A form's field for the user's own name, validated by `createNameSchema`. */
export function OwnerNameField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>,
): ReactElement {
  const {t} = useTranslation();
  const {fieldState} = useController({
    control: props.control,
    name: props.name,
  });
  return (
    <FormTextField
      placeholder={t('account.namePlaceholder')}
      error={getNameErrorMessage(fieldState.error, t)}
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      enterKeyHint="done"
      {...props}
    />
  );
}
