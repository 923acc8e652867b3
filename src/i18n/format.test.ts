import {
  formatDate,
  formatDecimal,
  formatDuration,
  formatMonth,
  formatRelativeDay,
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
