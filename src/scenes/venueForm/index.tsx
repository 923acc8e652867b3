import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {CountryField} from 'components/CountryField';
import {Header} from 'components/Header';
import {OfflineBanner} from 'components/OfflineBanner';
import {Screen} from 'components/Screen';
import {VenueDetailField} from 'components/VenueDetailField';
import {useTranslation} from 'i18n';
import type {SceneProps} from 'navigation/routes';
import {DuplicateSheet} from './DuplicateSheet';
import {PinField} from './PinField';
import {useVenueFormViewModel} from './useVenueFormViewModel';

export function VenueFormScene(props: SceneProps<'VenueForm'>): ReactElement {
  const {t} = useTranslation();
  const viewModel = useVenueFormViewModel(props);
  const {control, isEditing, submitError} = viewModel;

  return (
    <Screen
      testID="venue-form"
      header={
        <Header title={t(isEditing ? 'venues.form.editTitle' : 'venues.add')} />
      }
      footer={
        <>
          {submitError && (
            <Banner testID="submit-error" tone="error" message={submitError} />
          )}
          <Button
            testID="save-venue"
            variant="primary"
            icon="check"
            label={t('venues.form.save')}
            loading={viewModel.isSubmitting}
            onPress={viewModel.submitForm}
          />
        </>
      }>
      {!viewModel.isOnline && (
        <OfflineBanner message={t('venues.form.offline')} />
      )}
      <VenueDetailField control={control} name="name" />
      <Controller
        control={control}
        name="position"
        render={({field, fieldState}) => (
          <PinField
            initialViewport={viewModel.initialViewport}
            position={field.value}
            isInvalid={fieldState.invalid}
            onChange={position => {
              field.onChange(position);
              viewModel.suggestCountry(position);
            }}
          />
        )}
      />
      <VenueDetailField control={control} name="address" />
      <Controller
        control={control}
        name="country"
        render={({field}) => (
          <CountryField
            label={t('venues.form.country')}
            value={field.value}
            onChange={viewModel.selectCountry}
          />
        )}
      />
      <VenueDetailField control={control} name="tables" />
      <VenueDetailField control={control} name="phone" />
      <DuplicateSheet viewModel={viewModel} />
    </Screen>
  );
}
