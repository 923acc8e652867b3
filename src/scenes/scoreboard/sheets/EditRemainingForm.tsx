import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {Button} from 'components/Button';
import {FormTextField} from 'components/FormTextField';
import {
  calculatePointsRemaining,
  COLOURS,
  createTable,
  getPositionAfterEdit,
} from 'domain/scoring';
import {useTranslation} from 'i18n';
import {FormColumns} from './FormColumns';
import {tableEditSchema} from './schemas';
import {TableFields} from './TableFields';
import type {ShotFormProps} from './types';

export function EditRemainingForm({
  frame,
  redsStart,
  isLandscape,
  onSubmit,
}: ShotFormProps): ReactElement {
  const {t} = useTranslation();
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(tableEditSchema),
    defaultValues: {
      table: createTable(frame.redsLeft, frame.lowestColour),
      remainingOverride: '',
    },
  });
  const {field: tableField} = useController({control, name: 'table'});
  const calculatedPoints = calculatePointsRemaining(
    getPositionAfterEdit(frame, tableField.value),
  );
  const submitForm = handleSubmit(({table, remainingOverride}) =>
    onSubmit({kind: 'editTable', ...table, remainingOverride}),
  );

  return (
    <FormColumns
      isLandscape={isLandscape}
      tableFields={
        <TableFields
          table={tableField.value}
          maxReds={redsStart}
          colourOptions={COLOURS}
          onChange={tableField.onChange}
        />
      }>
      <FormTextField
        testID="remaining-override"
        control={control}
        name="remainingOverride"
        label={t('scoreboard.editRemaining.override')}
        placeholder={String(calculatedPoints)}
        hint={t('scoreboard.editRemaining.overrideHint', {
          points: calculatedPoints,
        })}
        error={
          formState.errors.remainingOverride &&
          t('scoreboard.editRemaining.overrideError')
        }
        inputMode="numeric"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button
        testID="save-remaining"
        variant="accent"
        label={t('scoreboard.editRemaining.submit')}
        onPress={submitForm}
      />
    </FormColumns>
  );
}
