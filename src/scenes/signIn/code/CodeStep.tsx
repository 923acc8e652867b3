import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {useToast} from 'components/Toast';
import {useSingleFlight} from 'data/api/useSingleFlight';
import {useTranslation} from 'i18n';
import {styles} from '../styles';
import type {SignInViewModel} from '../useSignInViewModel';
import {CodeInput} from './CodeInput';
import {useCodeVerification} from './useCodeVerification';
import {useSecondsLeft} from './useSecondsLeft';

interface CodeStepProps {
  viewModel: SignInViewModel;
  resendAt: number;
}

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function CodeStep({viewModel, resendAt}: CodeStepProps): ReactElement {
  const {t} = useTranslation();
  const showToast = useToast();
  const {code, error, isVerifying, canSubmit, changeCode, submitCode} =
    useCodeVerification(viewModel.email);
  const secondsLeft = useSecondsLeft(resendAt);

  const resendCode = useSingleFlight(async () => {
    if (await viewModel.requestCode(viewModel.email)) {
      changeCode('');
      showToast(t('account.signIn.resent'));
    }
  });

  return (
    <Screen
      header={
        <Header title={t('common.signIn')} onBack={viewModel.changeEmail} />
      }
      footer={
        <Button
          testID="verify-code"
          variant="primary"
          label={t('common.signIn')}
          loading={isVerifying}
          disabled={!canSubmit}
          onPress={submitCode}
        />
      }>
      <View style={styles.codeIntroduction}>
        <Text role="heading" variant="title" align="center">
          {t('account.signIn.codeTitle')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('account.signIn.codeSent')}
        </Text>
        <Text variant="bodyStrong" color="gold" align="center">
          {viewModel.email}
        </Text>
      </View>
      <CodeInput code={code} error={error} onChangeText={changeCode} />
      {viewModel.requestError && (
        <Banner tone="warning" message={viewModel.requestError} />
      )}
      <Button
        testID="resend-code"
        icon="email-sync-outline"
        label={
          secondsLeft > 0
            ? t('account.signIn.resendIn', {time: formatCountdown(secondsLeft)})
            : t('account.signIn.resend')
        }
        disabled={secondsLeft > 0}
        loading={viewModel.isRequestingCode}
        onPress={resendCode}
      />
    </Screen>
  );
}
