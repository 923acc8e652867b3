import dayjs from 'dayjs';
import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {View} from 'react-native';
import {DateField} from 'components/DateField';
import {
  MAX_DAYS_AHEAD,
  type InviteFormValues,
  type InviteKind,
  type InviteTimes,
  type WindowErrorCode,
} from 'domain/community/invite';
import {useTranslation} from 'i18n';
import {styles} from './styles';

const MINUTE_INTERVAL = 5;

interface TimeFieldsProps {
  kind: InviteKind;
  control: Control<InviteFormValues>;
  onChange: () => void;
}

function useDateFieldProps(
  name: keyof InviteTimes,
  {control, onChange}: TimeFieldsProps,
) {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const errorCode = fieldState.error?.message as WindowErrorCode | undefined;
  return {
    value: field.value,
    error: errorCode && t(`community.inviteForm.errors.${errorCode}`),
    onChange(date: Date) {
      field.onChange(date);
      onChange();
    },
  };
}

export function TimeFields(props: TimeFieldsProps): ReactElement {
  const {t} = useTranslation();
  const dayProps = useDateFieldProps('day', props);
  const startProps = useDateFieldProps('startTime', props);
  const endProps = useDateFieldProps('endTime', props);
  const today = dayjs().startOf('day');

  return (
    <>
      <DateField
        testID="invite-day"
        mode="date"
        label={t('community.inviteForm.day')}
        minimumDate={today.toDate()}
        maximumDate={today.add(MAX_DAYS_AHEAD, 'day').endOf('day').toDate()}
        {...dayProps}
      />
      <View style={styles.times}>
        <View style={styles.time}>
          <DateField
            testID="invite-start"
            mode="time"
            minuteInterval={MINUTE_INTERVAL}
            label={t(`community.inviteForm.${props.kind}.startTime`)}
            {...startProps}
          />
        </View>
        {props.kind === 'open' && (
          <View style={styles.time}>
            <DateField
              testID="invite-end"
              mode="time"
              minuteInterval={MINUTE_INTERVAL}
              label={t('community.inviteForm.endTime')}
              {...endProps}
            />
          </View>
        )}
      </View>
    </>
  );
}
