import { isDay, type Day } from '@kennel/domain/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format.ts';
import { TextBox } from './text-box.tsx';

export interface DayBounds {
  minDay?: Day;
  maxDay?: Day;
}

/**
 * Reports a day once its eight digits are typed. The input of react-native-paper-dates is not used
 * because it reads 31/02 as 3 March.
 */
export function TypedDayBox(props: DayBounds & { onComplete: (day: Day) => void }): ReactNode {
  const { minDay, maxDay, onComplete } = props;
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function findError(day: Day): string | undefined {
    if (!isDay(day)) return t('errors.invalid_date');
    if (minDay && day < minDay)
      return t('common.form.dateTooEarly', { day: formatDay(minDay, 'full') });
    if (maxDay && day > maxDay)
      return t('common.form.dateTooLate', { day: formatDay(maxDay, 'full') });
    return undefined;
  }

  function changeText(nextText: string): void {
    // A deletion is left as typed: completing "3/02/2021" would report a day that was not meant.
    if (nextText.length < text.length) return setText(nextText);

    // "3/4/2021" becomes "03042021".
    const digits = nextText.replace(/\b\d(?=\D)/g, '0$&').replace(/\D/g, '');
    const [dayOfMonth, month, year] = [digits.slice(0, 2), digits.slice(2, 4), digits.slice(4, 8)];
    const day = `${year}-${month}-${dayOfMonth}`;
    const isComplete = year.length === 4;
    const nextError = isComplete ? findError(day) : undefined;

    setText([dayOfMonth, month, year].filter(Boolean).join('/'));
    setError(nextError);
    if (isComplete && !nextError) onComplete(day);
  }

  return (
    <TextBox
      label={t('common.form.typeDate')}
      placeholder={t('common.form.datePattern')}
      inputMode="numeric"
      value={text}
      onChangeText={changeText}
      error={error}
    />
  );
}
