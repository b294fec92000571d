import { addDays, addMonths } from '@kennel/domain/calendar';
import type { DogInput, dogInputSchema } from '@kennel/domain/dogs/schemas';
import { DOG_STATUSES, GONE_STATUSES } from '@kennel/domain/dogs/status';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/lib/use-today.ts';
import { ChoiceField } from '@/ui/form/choice-field.tsx';
import { DateField } from '@/ui/form/date-field.tsx';

export type DogFormControl = Control<typeof dogInputSchema.inferIn, unknown, DogInput>;

export function StatusFields({ control }: { control: DogFormControl }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [sex = 'm', status = 'hunting'] = useWatch({ control, name: ['sex', 'status'] });
  return (
    <>
      <ChoiceField
        control={control}
        name="status"
        label={t('dogs.fields.status')}
        hint={GONE_STATUSES.includes(status) ? t('dogs.editor.goneHint') : undefined}
        options={DOG_STATUSES.map((value) => ({
          value,
          label: t(`dogs.statuses.${sex}.${value}`),
        }))}
      />
      {status === 'resting' && (
        <DateField
          clearable
          control={control}
          name="restingUntil"
          label={t('dogs.fields.restingUntil')}
          hint={t('dogs.editor.restingHint')}
          minDay={today}
          shortcuts={[
            { value: addDays(today, 7), label: t('common.units.weeks', { count: 1 }) },
            { value: addDays(today, 14), label: t('common.units.weeks', { count: 2 }) },
            { value: addMonths(today, 1), label: t('common.units.months', { count: 1 }) },
          ]}
        />
      )}
    </>
  );
}
