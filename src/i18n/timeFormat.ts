import {useServices} from 'services/context';
import {
  applyPattern,
  formatDate,
  formatRelativeDay,
  getDayOffset,
  joinDetails,
  type DateInput,
} from './format';
import type {Language} from './translator';
import {useTranslation} from './useTranslation';

const DAYS_PER_WEEK = 7;

const CLOCKS_24_HOUR = {
  en: {localeTag: 'en-GB', pattern: 'HH:mm'},
  de: {localeTag: 'de-DE', pattern: 'HH:mm'},
};
const CLOCK_12_HOUR = {localeTag: 'en-US', pattern: 'h:mm a'};

interface TimeFormat {
  /** The BCP 47 tag that gives a native picker the same clock. */
  localeTag: string;
  /** "19:30" or "7:30 pm". */
  formatTime: (date: DateInput) => string;
  /** "Sat 16 Jan · 14:00". */
  formatDateTime: (date: DateInput) => string;
  /** "Thu 14 Jan · 19:00–22:00". */
  formatTimeRange: (start: DateInput, end: DateInput) => string;
  /** The time for today, the weekday for the past week, and the date before that. */
  formatRecency: (date: DateInput) => string;
}

/** German ignores `uses24HourClock`, and always has the 24-hour clock. */
export function createTimeFormat(
  language: Language,
  {uses24HourClock}: {uses24HourClock: boolean},
): TimeFormat {
  const {localeTag, pattern} =
    language === 'en' && !uses24HourClock
      ? CLOCK_12_HOUR
      : CLOCKS_24_HOUR[language];

  const formatTime = (date: DateInput) => applyPattern(date, language, pattern);
  const formatDateTime = (date: DateInput) =>
    joinDetails([formatRelativeDay(date, language), formatTime(date)]);

  function formatRecency(date: DateInput): string {
    const dayOffset = getDayOffset(date);
    if (dayOffset >= 0) {
      return formatTime(date);
    }
    return dayOffset > -DAYS_PER_WEEK
      ? applyPattern(date, language, 'ddd')
      : formatDate(date, language);
  }

  return {
    localeTag,
    formatTime,
    formatDateTime,
    formatTimeRange: (start, end) =>
      `${formatDateTime(start)}–${formatTime(end)}`,
    formatRecency,
  };
}

/** Formats times in the app's language, with the device's clock setting. */
export function useTimeFormat(): TimeFormat {
  const {language} = useTranslation();
  const {locale} = useServices();
  return createTimeFormat(language, {
    uses24HourClock: locale.uses24HourClock(),
  });
}
