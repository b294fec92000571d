import type { Language } from './language.ts';

export interface NumberFormat {
  locale: string;
  /** "4 h 30", "45 min" */
  formatDuration: (minuteCount: number) => string;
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

function formatDuration(minuteCount: number): string {
  const hours = Math.floor(Math.round(minuteCount) / 60);
  const minutes = Math.round(minuteCount) % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${padTwoDigits(minutes)}`;
}

function createNumberFormat(locale: string): NumberFormat {
  const numberFormatters = new Map<string, Intl.NumberFormat>();

  function formatWithOptions(value: number, options: Intl.NumberFormatOptions): string {
    const cacheKey = JSON.stringify(options);
    const formatter = numberFormatters.get(cacheKey) ?? new Intl.NumberFormat(locale, options);
    numberFormatters.set(cacheKey, formatter);
    return formatter.format(value);
  }

  return {
    locale,
    formatDuration,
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

export const NUMBER_FORMATS: Record<Language, NumberFormat> = {
  en: createNumberFormat('en-GB'),
  fr: createNumberFormat('fr-FR'),
};
