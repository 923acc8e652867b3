import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, type Control} from 'react-hook-form';
import {useEnsureRulesAccepted} from 'components/RulesSheet';
import {useToast} from 'components/Toast';
import {
  toApiError,
  useCreateVenueMutation,
  useUpdateVenueMutation,
  type Venue,
} from 'data/api';
import {useSingleFlight} from 'data/api/useSingleFlight';
import {selectIsOnline} from 'data/redux/device';
import {useAppSelector, useAppStore} from 'data/redux/hooks';
import {findNearestCountry} from 'domain/geography/countries';
import type {Coordinates, Country} from 'domain/geography/types';
import {
  venueSchema,
  type ValidVenue,
  type VenueFormValues,
} from 'domain/venue/venueSchema';
import {useTranslation} from 'i18n';
import {getErrorMessage} from 'i18n/errors';
import type {SceneProps} from 'navigation/routes';
import {useUnsavedChangesGuard} from 'navigation/useUnsavedChangesGuard';
import type {MapViewport} from 'services/components';
import {getInitialForm} from './initialForm';

interface SaveOptions {
  allowDuplicate: boolean;
}

export interface VenueFormViewModel {
  control: Control<VenueFormValues, unknown, ValidVenue>;
  initialViewport: MapViewport;
  isEditing: boolean;
  isOnline: boolean;
  isSubmitting: boolean;
  submitError: string | undefined;
  /** Stays set while the warning's sheet closes. */
  duplicate: Venue | undefined;
  isWarningVisible: boolean;
  selectCountry: (country: Country) => void;
  /** Selects the country of `position`, unless the user has chosen one. */
  suggestCountry: (position: Coordinates) => void;
  submitForm: () => void;
  submitDespiteDuplicate: () => void;
  openDuplicate: (venueId: string) => void;
  closeWarning: () => void;
}

export function useVenueFormViewModel({
  navigation,
  route,
}: SceneProps<'VenueForm'>): VenueFormViewModel {
  const {t} = useTranslation();
  const showToast = useToast();
  const ensureRulesAccepted = useEnsureRulesAccepted();
  const store = useAppStore();
  const isOnline = useAppSelector(selectIsOnline);
  const [initialForm] = useState(() =>
    getInitialForm(store.getState(), route.params),
  );
  const editedId = 'venueId' in route.params ? route.params.venueId : undefined;
  const form = useForm({
    resolver: zodResolver(venueSchema),
    defaultValues: initialForm.values,
  });
  const {errors, isDirty, isSubmitting, touchedFields} = form.formState;
  const allowLeaving = useUnsavedChangesGuard(isDirty);
  const [createVenue] = useCreateVenueMutation();
  const [updateVenue] = useUpdateVenueMutation();
  const [duplicate, setDuplicate] = useState<Venue>();
  const [isWarningVisible, setIsWarningVisible] = useState(false);

  function openVenue(venueId: string): void {
    // If the user has left during the request, navigating would remove another screen.
    if (!navigation.isFocused()) {
      return;
    }
    setIsWarningVisible(false);
    allowLeaving();
    if (venueId === editedId) {
      navigation.goBack();
    } else {
      navigation.replace('VenuePage', {venueId});
    }
  }

  async function saveVenue(
    {position, ...details}: ValidVenue,
    {allowDuplicate}: SaveOptions,
  ): Promise<void> {
    setIsWarningVisible(false);
    if (!(await ensureRulesAccepted())) {
      return;
    }
    const venueInput = {...details, ...position, allowDuplicate};
    const {data, error} = await (editedId
      ? updateVenue({id: editedId, venueInput})
      : createVenue({venueInput}));
    const existingVenue = error && toApiError(error).duplicate;
    if (data) {
      showToast(t('venues.form.saved'), 'success');
      openVenue(data.id);
    } else if (existingVenue) {
      setDuplicate(existingVenue);
      setIsWarningVisible(true);
    } else {
      form.setError('root', {message: getErrorMessage(error, t)});
    }
  }

  const submitVenue = useSingleFlight((options: SaveOptions) =>
    form.handleSubmit(venue => saveVenue(venue, options))(),
  );

  return {
    control: form.control,
    initialViewport: initialForm.viewport,
    isEditing: editedId !== undefined,
    isOnline,
    isSubmitting,
    // The map cannot take the focus, so its error may be scrolled out of view.
    submitError:
      errors.position && !errors.name
        ? t('venues.form.errors.pinMissing')
        : errors.root?.message,
    duplicate,
    isWarningVisible,
    selectCountry: country =>
      form.setValue('country', country, {shouldDirty: true, shouldTouch: true}),
    suggestCountry(position) {
      if (!touchedFields.country) {
        form.setValue('country', findNearestCountry(position));
      }
    },
    submitForm: () => submitVenue({allowDuplicate: false}),
    submitDespiteDuplicate: () => submitVenue({allowDuplicate: true}),
    openDuplicate: openVenue,
    closeWarning: () => setIsWarningVisible(false),
  };
}
