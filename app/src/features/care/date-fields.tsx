import type { Day } from '@kennel/domain/calendar';
import {
  addInterval,
  getInterval,
  STANDARD_INTERVALS,
  type Interval,
} from '@kennel/domain/care/intervals';
import type { CareEntryView } from '@kennel/domain/care/views';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format.ts';
import { useToday } from '@/lib/use-today.ts';
import { DateChips } from '@/ui/form/date-chips.tsx';
import { Field } from '@/ui/form/field.tsx';
import type { CareForm } from './care-form.ts';
import { IntervalField } from './interval-field.tsx';
import { useCareSuggestionsQuery } from './queries.ts';
import { useCareText } from './use-care-text.ts';

/** The interval used last with the form's product, or else with its type. */
function useLastInterval({ control }: CareForm): Interval | null {
  const [type, product] = useWatch({ control, name: ['type', 'product'] });
  const suggestions = useCareSuggestionsQuery().data ?? [];
  const lastUses = suggestions.filter(
    (suggestion) => suggestion.type === type && suggestion.nextOn,
  );
  const lastUse = lastUses.find((suggestion) => suggestion.product === product) ?? lastUses[0];
  return lastUse ? getInterval(lastUse.doneOn, lastUse.nextOn) : null;
}

interface Props {
  form: CareForm;
  savedEntry?: CareEntryView;
}

export function DateFields({ form, savedEntry }: Props): ReactNode {
  const { control } = form;
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { describeInterval } = useCareText();
  const today = useToday();
  const lastInterval = useLastInterval(form);
  const { field, fieldState } = useController({ control, name: 'doneOn' });
  const nextOn = useWatch({ control, name: 'nextOn' });
  const doneOn = field.value;

  function isLastInterval({ count, unit }: Interval): boolean {
    return count === lastInterval?.count && unit === lastInterval.unit;
  }

  const intervals =
    lastInterval && !STANDARD_INTERVALS.some(isLastInterval)
      ? [lastInterval, ...STANDARD_INTERVALS]
      : STANDARD_INTERVALS;

  // A reminder chosen as an interval follows the day of the care.
  function changeDoneOn(day: Day): void {
    const selectedInterval = intervals.find((interval) => addInterval(doneOn, interval) === nextOn);
    if (selectedInterval) form.setValue('nextOn', addInterval(day, selectedInterval));
    field.onChange(day);
  }

  function describeChoice(interval: Interval): string {
    const text = describeInterval(interval);
    return isLastInterval(interval) ? t('care.editor.lastInterval', { interval: text }) : text;
  }

  function describeReminder(): string | undefined {
    if (!nextOn) return undefined;
    const dueOn = nextOn === savedEntry?.nextOn ? savedEntry.reminder?.dueOn : nextOn;
    return dueOn
      ? t('care.editor.reminderHint', { day: formatDay(dueOn, 'weekday') })
      : t('care.editor.closedHint');
  }

  return (
    <>
      <Field label={t('care.fields.doneOn')} error={fieldState.error?.message}>
        <DateChips
          label={t('care.fields.doneOn')}
          value={doneOn}
          maxDay={today}
          onChange={changeDoneOn}
        />
      </Field>
      <IntervalField
        form={form}
        name="nextOn"
        hint={describeReminder()}
        intervals={intervals}
        describeInterval={describeChoice}
      />
    </>
  );
}
