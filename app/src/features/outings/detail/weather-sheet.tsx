import { weatherInputSchema } from '@kennel/domain/outings/schemas';
import type { OutingView } from '@kennel/domain/outings/views';
import { WEATHER_CONDITIONS } from '@kennel/domain/weather';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/ui/form/choice-field.tsx';
import { DecimalField } from '@/ui/form/decimal-field.tsx';
import { FormSheet } from '@/ui/form/form-sheet.tsx';
import { useSchemaForm } from '@/ui/form/use-schema-form.ts';
import { useCorrectWeatherMutation } from '../queries.ts';
import { WEATHER_ICONS } from './weather-icons.ts';

interface Props {
  outing: OutingView;
  onClose: () => void;
}

export function WeatherSheet({ outing, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { tempC, condition, windKph = 0 } = outing.weather ?? {};
  const form = useSchemaForm(weatherInputSchema, { tempC, condition, windKph });
  const mutation = useCorrectWeatherMutation(outing.id);
  return (
    <FormSheet
      title={t('outings.weather.title')}
      form={form}
      onSubmit={mutation.mutateAsync}
      onClose={onClose}
    >
      <ChoiceField
        control={form.control}
        name="condition"
        label={t('outings.weather.condition')}
        options={WEATHER_CONDITIONS.map((value) => ({
          value,
          label: t(`outings.weather.conditions.${value}`),
          icon: WEATHER_ICONS[value],
        }))}
      />
      <DecimalField
        control={form.control}
        name="tempC"
        label={t('outings.weather.temperature')}
        inputMode="text"
      />
      <DecimalField control={form.control} name="windKph" label={t('outings.weather.wind')} />
    </FormSheet>
  );
}
