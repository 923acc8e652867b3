import {createTimeFormat} from './timeFormat';

const EVENING = new Date(2027, 0, 14, 19, 30);
const timeFormat = createTimeFormat('en', {uses24HourClock: true});

jest.useFakeTimers({now: new Date(2027, 0, 9, 0, 30)});

test("formatTime follows the device's 12-hour clock", () => {
  const {formatTime} = createTimeFormat('en', {uses24HourClock: false});
  expect(formatTime(EVENING)).toBe('7:30 pm');
});

test('formatTime keeps the 24-hour clock in German', () => {
  const {formatTime} = createTimeFormat('de', {uses24HourClock: false});
  expect(formatTime(EVENING)).toBe('19:30');
});

test('formatTimeRange names the day once', () => {
  expect(timeFormat.formatTimeRange(EVENING, new Date(2027, 0, 14, 22))).toBe(
    'Thu 14 Jan · 19:30–22:00',
  );
});

test.each([
  [9, '00:10'],
  [3, 'Sun'],
  [2, '2 Jan'],
])('formatRecency shows January %i as "%s"', (day, expected) => {
  expect(timeFormat.formatRecency(new Date(2027, 0, day, 0, 10))).toBe(
    expected,
  );
});
