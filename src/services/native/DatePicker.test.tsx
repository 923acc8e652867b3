import {fireEvent, render, screen} from '@testing-library/react-native';
import {DatePicker} from './DatePicker';

jest.mock('react-native-date-picker', () => 'NativeDatePicker');

test('reports the date that the wheels stop on', () => {
  const onChange = jest.fn();
  const selectedDate = new Date(2026, 2, 1);
  render(
    <DatePicker
      testID="picker"
      mode="date"
      label="Date"
      locale="en"
      value={new Date()}
      onChange={onChange}
    />,
  );

  fireEvent(screen.getByTestId('picker'), 'dateChange', selectedDate);

  expect(onChange).toHaveBeenCalledWith(selectedDate);
});
