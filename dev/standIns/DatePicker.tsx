import dayjs from 'dayjs';
import type {CSSProperties, ReactElement} from 'react';
import type {DatePickerProps} from 'services/components';
import {colors, fonts, radii, sizes, spacing} from 'theme';

const INPUTS = {
  date: {type: 'date', format: 'YYYY-MM-DD'},
  time: {type: 'time', format: 'HH:mm'},
};

const inputStyle: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  height: sizes.primaryControl,
  padding: `0 ${spacing.lg}px`,
  border: `1px solid ${colors.controlBorder}`,
  borderRadius: radii.sm,
  background: colors.raised,
  color: colors.text,
  colorScheme: 'dark',
  font: `20px ${fonts.extraBold}`,
};

export function DatePicker(props: DatePickerProps): ReactElement {
  const {mode, value, minimumDate, maximumDate} = props;
  const {type, format} = INPUTS[mode];

  function handleChange(text: string): void {
    const datePrefix =
      mode === 'time' ? dayjs(value).format('YYYY-MM-DDT') : '';
    // The input's value is empty while one of its segments is incomplete.
    if (text !== '') {
      props.onChange(dayjs(datePrefix + text).toDate());
    }
  }

  return (
    <input
      type={type}
      aria-label={props.label}
      data-testid={props.testID}
      lang={props.locale}
      value={dayjs(value).format(format)}
      min={minimumDate && dayjs(minimumDate).format(format)}
      max={maximumDate && dayjs(maximumDate).format(format)}
      onChange={event => handleChange(event.target.value)}
      style={inputStyle}
    />
  );
}
