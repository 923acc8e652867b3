import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {BreakCard} from 'components/BreakCard';
import {Button} from 'components/Button';
import {Field} from 'components/Field';
import {FormTextField} from 'components/FormTextField';
import {Header} from 'components/Header';
import {IconButton} from 'components/IconButton';
import {ListGroup} from 'components/ListGroup';
import {MissingContentScreen} from 'components/MissingContentScreen';
import {Screen} from 'components/Screen';
import {ToggleRow} from 'components/ToggleRow';
import {VenueField} from 'components/VenueField';
import {useAppSelector} from 'data/redux/hooks';
import {selectBreakById} from 'data/redux/record';
import type {Break} from 'domain/record/types';
import {MAX_NOTE_LENGTH} from 'domain/text';
import {useTranslation} from 'i18n';
import type {SceneProps} from 'navigation/routes';
import {formatBreakOrigin} from 'scenes/record/formatBreakOrigin';
import {ManualBreakFields} from './parts/ManualBreakFields';
import {styles} from './styles';
import {useBreakFormViewModel} from './useBreakFormViewModel';

function BreakForm({savedBreak}: {savedBreak?: Break}) {
  const {t} = useTranslation();
  const {control, isSubmitting, getError, submitForm, confirmDeletion} =
    useBreakFormViewModel(savedBreak);
  const {field: notableField} = useController({control, name: 'notable'});
  const {field: venueField} = useController({control, name: 'venue'});

  const deleteButton = savedBreak && (
    <IconButton
      testID="delete-break"
      icon="trash-can-outline"
      color="alert"
      label={t('record.breakForm.delete')}
      onPress={() => confirmDeletion(savedBreak)}
    />
  );

  return (
    <Screen
      testID="break-form"
      header={
        <Header
          title={t(
            savedBreak ? 'record.breakForm.editTitle' : 'record.addBreak',
          )}
          actions={deleteButton}
        />
      }
      footer={
        <Button
          testID="save-break"
          variant="primary"
          label={t('record.breakForm.save')}
          loading={isSubmitting}
          onPress={() => submitForm()}
        />
      }>
      {savedBreak?.matchId ? (
        <Field hint={t('record.breakForm.scoredInMatch')}>
          <BreakCard
            label={t('scoreboard.figures.break')}
            origin={formatBreakOrigin(savedBreak, t)}
            value={savedBreak}
          />
        </Field>
      ) : (
        <ManualBreakFields control={control} getError={getError} />
      )}
      <FormTextField
        testID="break-note"
        control={control}
        name="note"
        label={t('record.breakForm.note')}
        placeholder={t('record.breakForm.notePlaceholder')}
        multiline
        characterLimit={MAX_NOTE_LENGTH}
        error={getError('note', {maxLength: MAX_NOTE_LENGTH})}
      />
      <ListGroup style={styles.section}>
        {!savedBreak?.matchId && (
          <VenueField
            label={t('record.breakForm.venue')}
            value={venueField.value}
            onChange={venueField.onChange}
          />
        )}
        <ToggleRow
          testID="break-notable"
          icon="star-outline"
          title={t('record.notable')}
          subtitle={t('record.breakForm.notableHint')}
          value={notableField.value}
          onChange={notableField.onChange}
        />
      </ListGroup>
    </Screen>
  );
}

export function BreakFormScene({route}: SceneProps<'BreakForm'>): ReactElement {
  const {t} = useTranslation();
  const breakId = route.params?.breakId;
  const savedBreak = useAppSelector(state =>
    breakId ? selectBreakById(state, breakId) : undefined,
  );
  return breakId && !savedBreak ? (
    <MissingContentScreen
      title={t('record.breakForm.editTitle')}
      message={t('record.breakForm.missing')}
    />
  ) : (
    <BreakForm key={breakId} savedBreak={savedBreak} />
  );
}
