import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import type {IllustrationName} from 'components/Illustration';
import {useTranslation} from 'i18n';

interface SignedOutStateProps {
  illustration?: IllustrationName;
  title?: string;
  message?: string;
}

export function SignedOutState({
  illustration = 'players',
  title,
  message,
}: SignedOutStateProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      testID="signed-out-state"
      illustration={illustration}
      title={title ?? t('common.signedOut.title')}
      message={message ?? t('common.signedOut.message')}>
      <Button
        testID="sign-in"
        variant="accent"
        icon="login"
        label={t('common.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </EmptyState>
  );
}
