import type { Interval } from '@kennel/domain/care/intervals';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format.ts';
import { DecimalField } from '@/ui/form/decimal-field.tsx';
import { FieldRow } from '@/ui/form/field-row.tsx';
import { SuggestionField } from '@/ui/form/suggestion-field.tsx';
import { TextField } from '@/ui/form/text-field.tsx';
import type { CareForm } from './care-form.ts';
import { IntervalField } from './interval-field.tsx';
import { useCareSuggestionsQuery } from './queries.ts';
import { useCareText } from './use-care-text.ts';

const REST_INTERVALS: Interval[] = [
  { count: 1, unit: 'weeks' },
  { count: 2, unit: 'weeks' },
  { count: 1, unit: 'months' },
];

function RestField({ form }: { form: CareForm }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { describeInterval } = useCareText();
  const [dogIds, restingUntil] = useWatch({
    control: form.control,
    name: ['dogIds', 'restingUntil'],
  });
  if (!dogIds) return null;
  return (
    <IntervalField
      form={form}
      name="restingUntil"
      hint={restingUntil ? t('care.editor.restHint', { day: formatDay(restingUntil) }) : undefined}
      intervals={REST_INTERVALS}
      describeInterval={describeInterval}
    />
  );
}

export function DetailFields({ form }: { form: CareForm }): ReactNode {
  const { control } = form;
  const { t } = useTranslation();
  const type = useWatch({ control, name: 'type' });
  const suggestions = useCareSuggestionsQuery().data ?? [];
  const usedProducts = suggestions
    .filter((suggestion) => suggestion.type === type)
    .flatMap(({ product }) => product ?? []);
  const isVaccine = type === 'vaccine';
  const commonProducts = isVaccine ? t('care.editor.vaccines', { returnObjects: true }) : [];

  return (
    <>
      {type === 'vet' && <RestField form={form} />}
      {type === 'food' && (
        <DecimalField control={control} name="quantityKg" label={t('care.fields.quantityKg')} />
      )}
      <SuggestionField
        control={control}
        name="product"
        label={t(type === 'vet' ? 'care.fields.reason' : 'care.fields.product')}
        hint={isVaccine ? t('care.editor.vaccineHint') : undefined}
        suggestions={[...usedProducts, ...commonProducts]}
      />
      <FieldRow>
        <TextField
          control={control}
          name="batch"
          label={t('care.fields.batch')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <DecimalField control={control} name="cost" label={t('care.fields.cost')} />
      </FieldRow>
      <TextField multiline control={control} name="notes" label={t('care.fields.notes')} />
    </>
  );
}
