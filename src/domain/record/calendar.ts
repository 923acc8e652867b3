import dayjs from 'dayjs';
import type {CalendarDate, Timestamp} from './types';

/** A `YYYY-MM` month. */
export type CalendarMonth = string;

/** Returns the date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Timestamp | Date): CalendarDate {
  return dayjs(instant).format('YYYY-MM-DD');
}

export function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

export function toCalendarMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 'YYYY-MM'.length);
}

export function getCurrentMonth(): CalendarMonth {
  return toCalendarMonth(getToday());
}

/** Lists the `monthCount` months that end with `lastMonth`, oldest first. */
export function listMonths(
  lastMonth: CalendarMonth,
  monthCount: number,
): CalendarMonth[] {
  const firstMonth = dayjs(lastMonth).subtract(monthCount - 1, 'month');
  return Array.from({length: monthCount}, (_, index) =>
    firstMonth.add(index, 'month').format('YYYY-MM'),
  );
}

/** Returns the half-open range of `month` in the device's time zone. */
export function getMonthRange(month: CalendarMonth): {
  start: Timestamp;
  end: Timestamp;
} {
  const start = dayjs(month);
  return {start: start.toISOString(), end: start.add(1, 'month').toISOString()};
}
