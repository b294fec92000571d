import { countDaysBetween, toDay, toLocalDate, type Day } from '@kennel/domain/calendar';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { useTranslation } from 'react-i18next';
import type { DayStyle } from '@kennel/domain/day-styles';
import { formatDay, formatDayRange } from './format-day.ts';
import { i18n } from './i18n.ts';

export interface Format {
  locale: string;
  /** "7 January"; the year is added when it is not the current one. */
  formatDay: (day: Day, style?: DayStyle) => string;
  /** "11 – 15 March", "29 May – 8 June" */
  formatDayRange: (from: Day, to: Day, style?: 'short' | 'long') => string;
  /** An ISO instant as "08:17", in the phone's zone. */
  formatTime: (instant: string) => string;
  /** An ISO instant as "7 Jan, 08:17", in the phone's zone. */
  formatInstant: (instant: string) => string;
  /** "4 h 30", "45 min" */
  formatDuration: (minuteCount: number) => string;
  /** "4 years", "14 months", "12 days" */
  formatAge: (birthDate: Day, today: Day) => string;
  /** Exactly `fractionDigits` decimals if given, else up to two. */
  formatNumber: (value: number, fractionDigits?: number) => string;
  formatMoney: (euros: number) => string;
  /** A ratio from 0 to 1, with up to two decimals: "6.25%". */
  formatPercent: (ratio: number) => string;
  /** "2026–27" */
  formatSeason: (season: number) => string;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function formatTime(instant: string): string {
  return lightFormat(new Date(instant), 'HH:mm');
}

function formatDuration(minuteCount: number): string {
  const hours = Math.floor(Math.round(minuteCount) / 60);
  const minutes = Math.round(minuteCount) % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${padTwoDigits(minutes)}`;
}

function formatAge(birthDate: Day, today: Day): string {
  const monthCount = differenceInMonths(toLocalDate(today), toLocalDate(birthDate));
  if (monthCount >= 24) return i18n.t('common.units.years', { count: Math.floor(monthCount / 12) });
  if (monthCount >= 2) return i18n.t('common.units.months', { count: monthCount });
  return i18n.t('common.units.days', { count: Math.max(0, countDaysBetween(birthDate, today)) });
}

function createFormat(locale: string): Format {
  const numberFormatters = new Map<string, Intl.NumberFormat>();

  function formatWithOptions(value: number, options: Intl.NumberFormatOptions): string {
    const cacheKey = JSON.stringify(options);
    const formatter = numberFormatters.get(cacheKey) ?? new Intl.NumberFormat(locale, options);
    numberFormatters.set(cacheKey, formatter);
    return formatter.format(value);
  }

  return {
    locale,
    formatDay: (day, style) => formatDay(locale, day, style),
    formatDayRange: (from, to, style) => formatDayRange(locale, from, to, style),
    formatTime,
    formatInstant: (instant) =>
      `${formatDay(locale, toDay(new Date(instant)), 'short')}, ${formatTime(instant)}`,
    formatDuration,
    formatAge,
    formatNumber: (value, digits) =>
      formatWithOptions(value, {
        minimumFractionDigits: digits ?? 0,
        maximumFractionDigits: digits ?? 2,
      }),
    formatMoney: (euros) => formatWithOptions(euros, { style: 'currency', currency: 'EUR' }),
    formatPercent: (ratio) =>
      formatWithOptions(ratio, { style: 'percent', maximumFractionDigits: 2 }),
    formatSeason: (season) => `${season}–${padTwoDigits((season + 1) % 100)}`,
  };
}

const frenchFormat = createFormat('fr-FR');
const englishFormat = createFormat('en-GB');

export function useFormat(): Format {
  return useTranslation().i18n.language === 'fr' ? frenchFormat : englishFormat;
}
