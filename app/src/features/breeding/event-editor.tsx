import { EVENT_KINDS, findLitterSireId } from '@kennel/domain/breeding/events';
import { type BreedingEventInput, breedingEventInputSchema } from '@kennel/domain/breeding/schemas';
import type { BreedingEventView } from '@kennel/domain/breeding/views';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDogQuery } from '@/features/dogs/queries.ts';
import { usePushPermission } from '@/features/notifications/use-push-permission.ts';
import { InbreedingCard } from '@/features/pedigree/inbreeding-card.tsx';
import { ChoiceField } from '@/ui/form/choice-field.tsx';
import { DateField } from '@/ui/form/date-field.tsx';
import { FormScreen } from '@/ui/form/form-screen.tsx';
import { useSchemaForm } from '@/ui/form/use-schema-form.ts';
import { LitterField } from './litter-field.tsx';
import {
  type EventParams,
  useDeleteEventMutation,
  usePlannedMatingQuery,
  useSaveEventMutation,
} from './queries.ts';
import { SireField } from './sire-field.tsx';

interface Props {
  params: EventParams;
  initialValues: BreedingEventInput;
  /** Every event of the female. */
  events: BreedingEventView[];
  /** Omitted for a new event. */
  storedEvent?: BreedingEventView;
}

export function EventEditor({ params, initialValues, events, storedEvent }: Props): ReactNode {
  const { t } = useTranslation();
  const dog = useDogQuery(params.id).data;
  const { requestPermission } = usePushPermission();
  const saveMutation = useSaveEventMutation(params);
  const deleteMutation = useDeleteEventMutation(params);
  const form = useSchemaForm(breedingEventInputSchema, { ...initialValues, puppies: [] });
  const { control } = form;
  const [kind, date] = useWatch({ control, name: ['kind', 'date'] });
  const { value: selectedSireId, onChange: selectSire } = useController({
    control,
    name: 'sireId',
  }).field;
  // A second mating and a whelping default to the sire of the cycle's earlier matings.
  const sireId = selectedSireId === undefined ? findLitterSireId(events, date) : selectedSireId;
  const litter = usePlannedMatingQuery(params.id, sireId).data;
  const deletion = storedEvent && {
    title: t(`breeding.form.deleteTitles.${kind}`),
    message: storedEvent.puppies.length > 0 ? t('breeding.form.deleteKeepsPuppies') : undefined,
    onDelete: deleteMutation.mutateAsync,
  };

  async function saveEvent(input: BreedingEventInput): Promise<void> {
    const { alerts, isMuted } = await saveMutation.mutateAsync({ ...input, sireId });
    if (alerts.length > 0 && !isMuted) void requestPermission();
  }

  return (
    <FormScreen
      title={t(storedEvent ? `breeding.kinds.${kind}` : 'breeding.form.newTitle')}
      subtitle={dog?.name}
      form={form}
      onSubmit={saveEvent}
      deletion={deletion}
    >
      {!storedEvent && (
        <ChoiceField
          control={control}
          name="kind"
          label={t('breeding.form.kind')}
          options={EVENT_KINDS.map((value) => ({ value, label: t(`breeding.kinds.${value}`) }))}
        />
      )}
      <DateField control={control} name="date" label={t(`breeding.form.dates.${kind}`)} />
      {kind !== 'heat' && <SireField sireId={sireId} onChange={selectSire} />}
      {kind === 'mating' && litter && (
        <InbreedingCard title={t('breeding.plan.inbreeding')} summary={litter} />
      )}
      {kind === 'whelping' && (
        <LitterField control={control} storedPuppies={storedEvent?.puppies ?? []} />
      )}
    </FormScreen>
  );
}
