import dayjs from 'dayjs';
import 'dayjs/locale/de';
import {getTranslator, type Language} from './translator';

/** A `Date`, an ISO 8601 instant or a `YYYY-MM-DD` calendar date. */
export type DateInput = Date | string;

const DATE_PATTERNS = {
  en: {date: 'D MMM', day: 'ddd D MMM', dateWithYear: 'D MMM YYYY'},
  de: {date: 'D. MMM', day: 'ddd D. MMM', dateWithYear: 'D. MMM YYYY'},
};
const MINUTES_PER_HOUR = 60;
const MILLISECONDS_PER_MINUTE = 60_000;

export function applyPattern(
  date: DateInput,
  language: Language,
  pattern: string,
): string {
  return dayjs(date).locale(language).format(pattern);
}

export function getDayOffset(date: DateInput, now = new Date()): number {
  return dayjs(date).startOf('day').diff(dayjs(now).startOf('day'), 'day');
}

/** "14 Nov 2026". */
export function formatFullDate(date: DateInput, language: Language): string {
  return applyPattern(date, language, DATE_PATTERNS[language].dateWithYear);
}

/** "14 Nov", with the year when it differs from that of `now`. */
export function formatDate(
  date: DateInput,
  language: Language,
  now = new Date(),
): string {
  return dayjs(date).isSame(now, 'year')
    ? applyPattern(date, language, DATE_PATTERNS[language].date)
    : formatFullDate(date, language);
}

/** "Today", "Yesterday", "Tomorrow", "Tue 5 Jan", or the full date in another year. */
export function formatRelativeDay(
  date: DateInput,
  language: Language,
  now = new Date(),
): string {
  const t = getTranslator(language);
  switch (getDayOffset(date, now)) {
    case -1:
      return t('common.yesterday');
    case 0:
      return t('common.today');
    case 1:
      return t('common.tomorrow');
    default:
      return dayjs(date).isSame(now, 'year')
        ? applyPattern(date, language, DATE_PATTERNS[language].day)
        : formatFullDate(date, language);
  }
}

/** "Nov": always three letters, for chart axes and date tiles. */
export function formatMonth(date: DateInput, language: Language): string {
  return applyPattern(date, language, 'MMMM').slice(0, 3);
}

/** "1 h 42 min", and at least "1 min". */
export function formatDuration(
  milliseconds: number,
  language: Language,
): string {
  const t = getTranslator(language);
  const totalMinutes = Math.max(
    1,
    Math.round(milliseconds / MILLISECONDS_PER_MINUTE),
  );
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return [
    hours > 0 && t('common.duration.hours', {count: hours}),
    minutes > 0 && t('common.duration.minutes', {count: minutes}),
  ]
    .filter(Boolean)
    .join(' ');
}

/** One decimal place: "9.4" in English and "9,4" in German. */
export function formatDecimal(value: number, language: Language): string {
  const text = value.toFixed(1);
  return language === 'de' ? text.replace('.', ',') : text;
}

/** Joins the non-empty `details` with a middle dot. */
export function joinDetails(
  details: ReadonlyArray<string | false | null | undefined>,
): string {
  return details.filter(Boolean).join(' · ');
}
