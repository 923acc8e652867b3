import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {Button} from 'components/Button';
import {Header} from 'components/Header';
import {OpponentField} from 'components/OpponentField';
import {OwnerNameField} from 'components/OwnerNameField';
import {Screen} from 'components/Screen';
import {useTranslation} from 'i18n';
import {getNameErrorMessage} from 'i18n/nameErrors';
import type {SceneProps} from 'navigation/routes';
import {FormatFields} from './fields/FormatFields';
import {OptionFields} from './fields/OptionFields';
import {useNewMatchViewModel} from './useNewMatchViewModel';

export function NewMatchScene(props: SceneProps<'NewMatch'>): ReactElement {
  const {t} = useTranslation();
  const {
    control,
    errors,
    needsOwnerName,
    playerNames,
    focusOpponent,
    submitForm,
  } = useNewMatchViewModel(props);
  const opponent = useController({control, name: 'opponent'}).field;

  return (
    <Screen
      header={<Header title={t('play.newMatch')} />}
      footer={
        <Button
          testID="start-match"
          variant="primary"
          icon="play"
          label={t('play.setup.start')}
          onPress={submitForm}
        />
      }>
      {needsOwnerName && (
        <OwnerNameField
          testID="owner-name"
          control={control}
          name="ownerName"
          label={t('play.setup.ownerName')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={focusOpponent}
        />
      )}
      <OpponentField
        ref={opponent.ref}
        testID="opponent-name"
        label={t('play.setup.opponent')}
        name={opponent.value.name}
        userId={opponent.value.userId}
        onChange={opponent.onChange}
        error={getNameErrorMessage(errors.opponent?.name, t)}
      />
      <FormatFields control={control} playerNames={playerNames} />
      <OptionFields control={control} playerNames={playerNames} />
    </Screen>
  );
}
