import { addInterval, type Interval } from '@kennel/domain/care/intervals';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/ui/chip.tsx';
import { DateChips } from '@/ui/form/date-chips.tsx';
import { Field } from '@/ui/form/field.tsx';
import type { CareForm } from './care-form.ts';

interface Props {
  form: CareForm;
  name: 'nextOn' | 'restingUntil';
  hint?: string;
  intervals: Interval[];
  describeInterval: (interval: Interval) => string;
}

/** An optional day, offered as intervals after the day of the care. */
export function IntervalField({
  form: { control },
  name,
  hint,
  intervals,
  describeInterval,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const doneOn = useWatch({ control, name: 'doneOn' });
  const label = t(`care.fields.${name}`);
  return (
    <Field ref={ref} label={label} hint={hint} error={fieldState.error?.message}>
      <DateChips
        label={label}
        value={value}
        onChange={onChange}
        minDay={doneOn}
        shortcuts={intervals.map((interval) => ({
          value: addInterval(doneOn, interval),
          label: describeInterval(interval),
        }))}
      >
        <Chip
          role="radio"
          label={t('care.editor.none')}
          selected={!value}
          onPress={() => onChange(null)}
        />
      </DateChips>
    </Field>
  );
}
