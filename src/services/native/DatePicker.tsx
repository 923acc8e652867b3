import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import NativeDatePicker from 'react-native-date-picker';
import type {DatePickerProps} from 'services/components';
import {colors} from 'theme';

export function DatePicker({
  value,
  onChange,
  label,
  ...props
}: DatePickerProps): ReactElement {
  return (
    <NativeDatePicker
      {...props}
      accessibilityLabel={label}
      date={value}
      onDateChange={onChange}
      is24hourSource="locale"
      theme="dark"
      dividerColor={colors.activeBorder}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({picker: {alignSelf: 'center'}});
