import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {useTranslation} from 'i18n';

interface MissingContentScreenProps {
  title: string;
  message: string;
}

/** Replaces a screen whose subject is gone, such as a match deleted on another phone. */
export function MissingContentScreen({
  title,
  message,
}: MissingContentScreenProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<Header title={title} />}>
      <EmptyState illustration="snookered" title={message}>
        <Button
          variant="accent"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
    </Screen>
  );
}
