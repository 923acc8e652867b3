import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useToast} from 'components/Toast';
import type {User} from 'data/api';
import {selectIsOnline} from 'data/redux/device';
import {useAppSelector} from 'data/redux/hooks';
import {selectSettings} from 'data/redux/settings';
import {useSession} from 'data/session';
import {useHomeCountry} from 'data/venues/useHomeCountry';
import {useTranslation} from 'i18n';
import {getErrorMessage} from 'i18n/errors';
import {useUnsavedChangesGuard} from 'navigation/useUnsavedChangesGuard';
import {
  createProfileFormValues,
  createProfileInput,
  profileFormSchema,
  type ProfileFormValues,
} from './profileForm';

interface ProfileViewModel {
  form: UseFormReturn<ProfileFormValues>;
  isSetup: boolean;
  isOnline: boolean;
  submitForm: () => void;
}

export function useProfileViewModel(user: User): ProfileViewModel {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const country = useHomeCountry();
  const {saveProfile} = useSession();
  const {guestName} = useAppSelector(selectSettings);
  const isOnline = useAppSelector(selectIsOnline);
  const isSetup = user.displayName === undefined;

  const form = useForm<ProfileFormValues>({
    resolver: zodResolver(profileFormSchema),
    defaultValues: createProfileFormValues(user, {
      displayName: guestName,
      country,
    }),
  });
  const allowLeaving = useUnsavedChangesGuard(
    !isSetup && form.formState.isDirty,
  );

  const submitForm = form.handleSubmit(async values => {
    try {
      await saveProfile(createProfileInput(values));
    } catch (error) {
      form.setError('root', {message: getErrorMessage(error, t)});
      return;
    }
    // The navigator leaves Profile Setup by itself once the user has a name.
    if (!isSetup && navigation.isFocused()) {
      showToast(t('account.profile.saved'));
      allowLeaving();
      navigation.goBack();
    }
  });

  return {form, isSetup, isOnline, submitForm};
}
