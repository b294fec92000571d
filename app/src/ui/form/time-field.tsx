import './picker-translations.ts';
import { mdiClockOutline, mdiClose } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TimePickerModal } from 'react-native-paper-dates';
import { useFormat } from '@/i18n/use-format.ts';
import { Chip } from '../chip.tsx';
import { IconButton } from '../icon-button.tsx';
import { Row } from '../layout.tsx';
import { Field, type FieldProps } from './field.tsx';

interface Props<Input extends FieldValues, Output> extends FieldProps<Input, Output> {
  /** Where the clock starts while the field is empty. */
  initialTime?: string;
  /** Adds a button that sets the value to `null`. */
  clearable?: boolean;
}

/** Edits a wall-clock time as `HH:MM`. */
export function TimeField<Input extends FieldValues, Output>(
  props: Props<Input, Output>,
): ReactNode {
  const { control, name, label, hint, initialTime = '08:00', clearable } = props;
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { field, fieldState } = useController({ control, name });
  const [isClockOpen, setIsClockOpen] = useState(false);
  const time: string | null = field.value ?? null;
  const [hours, minutes] = (time ?? initialTime).split(':').map(Number);
  const chipLabel = time ?? t('common.form.chooseTime');

  function confirmTime(clock: { hours: number; minutes: number }): void {
    setIsClockOpen(false);
    // The 24-hour dial reports midnight as 24.
    const parts = [clock.hours % 24, clock.minutes];
    field.onChange(parts.map((part) => String(part).padStart(2, '0')).join(':'));
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Row gap="xs">
        <Chip
          icon={mdiClockOutline}
          label={chipLabel}
          aria-label={t('common.form.fieldValue', { label, value: chipLabel })}
          selected={time !== null}
          onPress={() => setIsClockOpen(true)}
        />
        {clearable && time !== null && (
          <IconButton
            icon={mdiClose}
            label={t('common.form.clearField', { label })}
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
      {isClockOpen && (
        <TimePickerModal
          visible
          use24HourClock
          locale={locale}
          label={label}
          cancelLabel={t('common.cancel')}
          confirmLabel={t('common.done')}
          hours={hours}
          minutes={minutes}
          onConfirm={confirmTime}
          onDismiss={() => setIsClockOpen(false)}
        />
      )}
    </Field>
  );
}
