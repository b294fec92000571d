import type { Day } from '@kennel/domain/calendar';
import { type DayStyle, formatDayInStyle } from '@kennel/domain/day-styles';
import type { Language } from '@kennel/domain/language';
import { NUMBER_FORMATS } from '@kennel/domain/number-format';
import { PRINT_PHRASES } from './phrases.ts';

export type LabelledValue = [label: string, value: string | number | null | undefined];

export function formatDay(language: Language, day: Day, style: DayStyle): string {
  return formatDayInStyle(NUMBER_FORMATS[language].locale, day, style);
}

/** "7 Jan 2027" */
export function formatTableDay(language: Language, day: Day | null): string | null {
  return day && formatDayInStyle(NUMBER_FORMATS[language].locale, day, 'short', true);
}

export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** "Points: 150 · Placing: 2". Missing values are left out; 0 is kept. */
export function joinLabelledValues(language: Language, values: LabelledValue[]): string {
  const { colon } = PRINT_PHRASES[language];
  return joinDetails(
    values.map(([label, value]) => (value ?? '') !== '' && `${label}${colon}${value}`),
  );
}
