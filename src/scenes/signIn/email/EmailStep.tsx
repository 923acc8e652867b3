import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';
import {z} from 'zod';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {FormTextField} from 'components/FormTextField';
import {Header} from 'components/Header';
import {OfflineBanner} from 'components/OfflineBanner';
import {Screen} from 'components/Screen';
import {useSingleFlight} from 'data/api/useSingleFlight';
import {selectIsOnline} from 'data/redux/device';
import {useAppSelector} from 'data/redux/hooks';
import {useTranslation} from 'i18n';
import {styles} from '../styles';
import type {SignInViewModel} from '../useSignInViewModel';
import {Hero} from './Hero';

const emailFormSchema = z.object({email: z.string().trim().pipe(z.email())});

export function EmailStep({
  viewModel,
}: {
  viewModel: SignInViewModel;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: {email: viewModel.email},
  });
  const submitForm = useSingleFlight(
    handleSubmit(({email}) => viewModel.requestCode(email)),
  );

  // The form is the footer, so that the keyboard covers the hero and not the field.
  const form = (
    <View style={styles.form}>
      <FormTextField
        testID="email"
        control={control}
        name="email"
        label={t('account.signIn.email')}
        placeholder={t('account.signIn.emailPlaceholder')}
        error={
          formState.errors.email
            ? t('errors.invalid_email')
            : viewModel.requestError
        }
        icon="email-outline"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <Button
        testID="send-code"
        variant="primary"
        label={t('account.signIn.sendCode')}
        loading={viewModel.isRequestingCode}
        onPress={submitForm}
      />
      <Button
        testID="continue-as-guest"
        label={t('account.signIn.continueAsGuest')}
        onPress={viewModel.continueAsGuest}
      />
      <Button
        testID="open-privacy"
        variant="text"
        size="small"
        label={t('account.about.title')}
        onPress={() => navigation.navigate('About')}
        style={styles.aboutLink}
      />
    </View>
  );

  return (
    <Screen
      header={viewModel.isGuest && <Header title={t('common.signIn')} />}
      footer={form}
      contentStyle={styles.emailContent}>
      {viewModel.isSessionExpired && (
        <Banner
          testID="session-expired"
          tone="warning"
          message={t('account.signIn.expired')}
        />
      )}
      {!isOnline && <OfflineBanner message={t('account.signIn.offline')} />}
      <Hero
        isCondensed={
          viewModel.isGuest || viewModel.isSessionExpired || !isOnline
        }
      />
    </Screen>
  );
}
