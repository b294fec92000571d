import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberGrid } from '../number-grid.tsx';
import { Field } from './field.tsx';

const HOURS = listTwoDigitNumbers(24, 1);
const MINUTES = listTwoDigitNumbers(12, 5);

function listTwoDigitNumbers(length: number, step: number): string[] {
  return Array.from({ length }, (_item, index) => String(index * step).padStart(2, '0'));
}

interface Props {
  /** `HH:MM` */
  time: string | null;
  onChange: (time: string) => void;
  /** Called after `onChange`, once the minutes are chosen. */
  onComplete?: () => void;
}

/** A time in one or two taps, not bound to a form. */
export function TimeGrid({ time, onChange, onComplete }: Props): ReactNode {
  const { t } = useTranslation();
  const [hour = null, minute = null] = time?.split(':') ?? [];

  function selectMinute(nextMinute: string): void {
    onChange(`${hour}:${nextMinute}`);
    onComplete?.();
  }

  return (
    <>
      <Field label={t('common.form.hour')}>
        <NumberGrid
          label={t('common.form.hour')}
          values={HOURS}
          selectedValue={hour}
          onPress={(nextHour) => onChange(`${nextHour}:${minute ?? '00'}`)}
        />
      </Field>
      <Field label={t('common.form.minutes')}>
        <NumberGrid
          label={t('common.form.minutes')}
          values={MINUTES}
          selectedValue={minute}
          disabled={hour === null}
          onPress={selectMinute}
        />
      </Field>
    </>
  );
}
