import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {Field} from 'components/Field';
import {Icon} from 'components/Icon';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {styles} from 'components/TextField/styles';
import {Touchable} from 'components/Touchable';
import {useTranslation} from 'i18n';
import {formatRelativeDay} from 'i18n/format';
import {useTimeFormat} from 'i18n/timeFormat';
import type {DatePickerProps} from 'services/components';
import {useServices} from 'services/context';

interface DateFieldProps extends Omit<DatePickerProps, 'locale'> {
  error?: string;
  /** Identifies the field. The sheet's controls append `-picker` and `-done`. */
  testID: string;
}

/** Shows a date or time, and opens the platform's picker in a sheet. */
export function DateField({
  error,
  testID,
  ...pickerProps
}: DateFieldProps): ReactElement {
  const {label, mode, value} = pickerProps;
  const {t, language} = useTranslation();
  const {formatTime, localeTag} = useTimeFormat();
  const {DatePicker} = useServices().components;
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const valueText =
    mode === 'time' ? formatTime(value) : formatRelativeDay(value, language);

  return (
    <Field label={label} error={error}>
      <Touchable
        testID={testID}
        aria-label={`${label}, ${valueText}`}
        onPress={() => setIsOpen(true)}
        style={[styles.box, Boolean(error) && styles.invalid]}>
        <View style={styles.icon}>
          <Icon
            name={mode === 'time' ? 'clock-outline' : 'calendar-blank-outline'}
            color="textSecondary"
          />
        </View>
        <Text style={styles.input}>{valueText}</Text>
      </Touchable>
      <Sheet visible={isOpen} title={label} onClose={closeSheet}>
        <DatePicker
          testID={`${testID}-picker`}
          locale={localeTag}
          {...pickerProps}
        />
        <Button
          testID={`${testID}-done`}
          variant="accent"
          label={t('common.done')}
          onPress={closeSheet}
        />
      </Sheet>
    </Field>
  );
}
