import { countDaysBetween, countMonthsBetween, toDay, type Day } from '@kennel/domain/calendar';
import { NUMBER_FORMATS, type NumberFormat } from '@kennel/domain/number-format';
import { lightFormat } from 'date-fns/lightFormat';
import type { DayStyle } from '@kennel/domain/day-styles';
import { formatDay, formatDayRange } from './format-day.ts';
import { i18n } from './i18n.ts';
import { useLanguage } from './use-language.ts';

export interface Format extends NumberFormat {
  /** "7 January"; the year is added when it is not the current one. */
  formatDay: (day: Day, style?: DayStyle) => string;
  /** "11 – 15 March", "29 May – 8 June" */
  formatDayRange: (from: Day, to: Day, style?: 'short' | 'long') => string;
  /** An ISO instant as "7 Jan, 08:17", in the phone's zone. */
  formatInstant: (instant: string) => string;
  /** "4 years", "14 months", "12 days" */
  formatAge: (birthDate: Day, today: Day) => string;
}

function formatTime(instant: string): string {
  return lightFormat(new Date(instant), 'HH:mm');
}

function formatAge(birthDate: Day, today: Day): string {
  const monthCount = countMonthsBetween(birthDate, today);
  if (monthCount >= 24) return i18n.t('common.units.years', { count: Math.floor(monthCount / 12) });
  if (monthCount >= 2) return i18n.t('common.units.months', { count: monthCount });
  return i18n.t('common.units.days', { count: Math.max(0, countDaysBetween(birthDate, today)) });
}

function createFormat(numberFormat: NumberFormat): Format {
  const { locale } = numberFormat;
  return {
    ...numberFormat,
    formatDay: (day, style) => formatDay(locale, day, style),
    formatDayRange: (from, to, style) => formatDayRange(locale, from, to, style),
    formatInstant: (instant) =>
      `${formatDay(locale, toDay(new Date(instant)), 'short')}, ${formatTime(instant)}`,
    formatAge,
  };
}

const frenchFormat = createFormat(NUMBER_FORMATS.fr);
const englishFormat = createFormat(NUMBER_FORMATS.en);

export function useFormat(): Format {
  return useLanguage() === 'fr' ? frenchFormat : englishFormat;
}
