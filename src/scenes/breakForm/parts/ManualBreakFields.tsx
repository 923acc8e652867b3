import dayjs from 'dayjs';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {DateField} from 'components/DateField';
import {FormTextField} from 'components/FormTextField';
import {OpponentField} from 'components/OpponentField';
import {toCalendarDate} from 'domain/record/calendar';
import {MAXIMUM_BREAK} from 'domain/scoring';
import {MAX_NAME_LENGTH} from 'domain/text';
import {useTranslation} from 'i18n';
import {styles} from '../styles';
import type {BreakFormViewModel} from '../useBreakFormViewModel';

/** The fields that a break from a scored match takes from its match instead. */
export function ManualBreakFields({
  control,
  getError,
}: Pick<BreakFormViewModel, 'control' | 'getError'>): ReactElement {
  const {t} = useTranslation();
  const {field: dateField} = useController({control, name: 'date'});
  const {field: opponentField} = useController({control, name: 'opponentName'});
  return (
    <>
      <FormTextField
        testID="break-points"
        control={control}
        name="points"
        label={t('record.breakForm.points')}
        placeholder={`1–${MAXIMUM_BREAK}`}
        inputMode="numeric"
        autoComplete="off"
        error={getError('points')}
        style={styles.points}
      />
      <DateField
        testID="break-date"
        mode="date"
        label={t('record.breakForm.date')}
        value={dayjs(dateField.value).toDate()}
        maximumDate={dayjs().endOf('day').toDate()}
        onChange={date => dateField.onChange(toCalendarDate(date))}
        error={getError('date')}
      />
      <OpponentField
        ref={opponentField.ref}
        testID="break-opponent"
        name={opponentField.value}
        onChange={({name}) => opponentField.onChange(name)}
        label={t('record.breakForm.opponent')}
        placeholder={t('record.breakForm.opponentPlaceholder')}
        error={getError('opponentName', {maxLength: MAX_NAME_LENGTH})}
      />
    </>
  );
}
