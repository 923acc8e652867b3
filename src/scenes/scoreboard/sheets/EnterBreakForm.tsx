import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {Button} from 'components/Button';
import {FormTextField} from 'components/FormTextField';
import {Text} from 'components/Text';
import {
  createTable,
  listColoursLeft,
  listPossibleBreakPoints,
} from 'domain/scoring';
import {useTranslation, type Translate} from 'i18n';
import {FormColumns} from './FormColumns';
import {createEnteredBreakSchema} from './schemas';
import {TableFields} from './TableFields';
import type {ShotFormProps} from './types';

/** Describes ascending `totals` as their range and the values that it skips. */
function formatPossiblePoints(totals: number[], t: Translate): string {
  if (totals.length === 0) {
    return t('scoreboard.enterBreak.noBallsPotted');
  }
  const min = totals[0];
  const max = totals[totals.length - 1];
  if (totals.length === 2) {
    return t('scoreboard.enterBreak.twoTotals', {min, max});
  }
  const range = min === max ? `${min}` : `${min}–${max}`;
  const skipped = Array.from(
    {length: max - min},
    (_, offset) => min + offset,
  ).filter(points => !totals.includes(points));
  return skipped.length === 0
    ? t('scoreboard.enterBreak.range', {range})
    : t('scoreboard.enterBreak.rangeExcept', {
        range,
        skipped: skipped.join(', '),
      });
}

export function EnterBreakForm({
  frame,
  names,
  isLandscape,
  onSubmit,
}: ShotFormProps): ReactElement {
  const {t} = useTranslation();
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(createEnteredBreakSchema(frame)),
    defaultValues: {
      table: createTable(frame.redsLeft, frame.lowestColour),
      points: '',
    },
  });
  const {field: tableField} = useController({
    control,
    name: 'table',
    rules: {deps: 'points'},
  });
  const hint = formatPossiblePoints(
    listPossibleBreakPoints(frame, tableField.value),
    t,
  );
  const errorCode = formState.errors.points?.message;
  const errorMessage =
    errorCode === 'required'
      ? t('scoreboard.enterBreak.required')
      : `${t('scoreboard.enterBreak.impossible')} ${hint}`;
  const submitForm = handleSubmit(({table, points}) =>
    onSubmit({kind: 'enteredBreak', points, ...table}),
  );

  const tableFields = (
    <>
      <Text variant={isLandscape ? 'caption' : 'body'} color="textMuted">
        {t(
          frame.breakPoints > 0
            ? 'scoreboard.enterBreak.introContinued'
            : 'scoreboard.enterBreak.intro',
          {name: names[frame.striker], points: frame.breakPoints},
        )}
      </Text>
      <TableFields
        table={tableField.value}
        maxReds={frame.redsLeft}
        colourOptions={[...listColoursLeft(frame), null]}
        onChange={tableField.onChange}
      />
    </>
  );

  return (
    <FormColumns isLandscape={isLandscape} tableFields={tableFields}>
      <FormTextField
        testID="entered-points"
        control={control}
        name="points"
        label={t('scoreboard.enterBreak.points')}
        hint={hint}
        error={errorCode && errorMessage}
        inputMode="numeric"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button
        testID="save-entered-break"
        variant="accent"
        label={t('scoreboard.enterBreak.submit')}
        onPress={submitForm}
      />
    </FormColumns>
  );
}
