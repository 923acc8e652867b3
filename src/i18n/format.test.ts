import {uses24HourClock} from 'react-native-localize';
import {
  formatDate,
  formatDecimal,
  formatDuration,
  formatMonth,
  formatRecency,
  formatRelativeDay,
  formatTime,
  formatTimeRange,
  joinDetails,
} from './format';

const NOW = new Date(2027, 0, 9, 0, 30);
const MINUTE = 60_000;

test.each([
  ['2027-01-09', 'Today'],
  ['2027-01-08', 'Yesterday'],
  ['2027-01-10', 'Tomorrow'],
  ['2027-01-05', 'Tue 5 Jan'],
  ['2026-11-14', '14 Nov 2026'],
])('formatRelativeDay shows %s as "%s"', (date, expected) => {
  expect(formatRelativeDay(date, 'en', NOW)).toBe(expected);
});

test('formatDate uses German punctuation and month names', () => {
  expect(formatDate('2027-10-03', 'de', NOW)).toBe('3. Okt.');
});

test('formatMonth shortens a German month to three letters', () => {
  expect(formatMonth('2027-09-01', 'de')).toBe('Sep');
});

test("formatTime follows the device's 12-hour clock", () => {
  jest.mocked(uses24HourClock).mockReturnValueOnce(false);
  expect(formatTime(new Date(2027, 0, 9, 19, 30), 'en')).toBe('7:30 pm');
});

test('formatTimeRange names the day once', () => {
  const start = new Date(2027, 0, 14, 19);
  const end = new Date(2027, 0, 14, 22);
  expect(formatTimeRange(start, end, 'en', NOW)).toBe(
    'Thu 14 Jan · 19:00–22:00',
  );
});

test.each([
  [9, '00:10'],
  [3, 'Sun'],
  [2, '2 Jan'],
])('formatRecency shows January %i as "%s"', (day, expected) => {
  expect(formatRecency(new Date(2027, 0, day, 0, 10), 'en', NOW)).toBe(
    expected,
  );
});

test.each([
  [0, '1 min'],
  [59.7, '1 h'],
  [102, '1 h 42 min'],
])('formatDuration shows %d minutes as "%s"', (minutes, expected) => {
  expect(formatDuration(minutes * MINUTE, 'en')).toBe(expected);
});

test('formatDecimal uses a comma in German', () => {
  expect(formatDecimal(9.44, 'de')).toBe('9,4');
});

test('joinDetails omits empty details', () => {
  expect(joinDetails(['Today', null, '', 'Riverside'])).toBe(
    'Today · Riverside',
  );
});
