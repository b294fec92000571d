import { breedingEventInputSchema } from '@kennel/domain/breeding/schemas';
import type { BreedingEventView } from '@kennel/domain/breeding/views';
import { validateInput } from '@kennel/domain/validation';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordId } from '@/lib/use-record-id.ts';
import { useToday } from '@/lib/use-today.ts';
import { QueryView } from '@/ui/query-view.tsx';
import { EventEditor } from './event-editor.tsx';
import { type EventParams, useBreedingQuery } from './queries.ts';

/** The search parameters `kind`, `date` and `sireId` prefill the form. */
export function NewEventScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, ...searchParams } = useLocalSearchParams<{ id: string }>();
  const eventId = useRecordId();
  const defaults = { kind: 'heat', date: useToday() } as const;
  const prefill = validateInput(breedingEventInputSchema, { ...defaults, ...searchParams });
  const initialValues = prefill.ok ? prefill.value : defaults;
  return (
    <QueryView query={useBreedingQuery(id)} screenTitle={t('breeding.form.newTitle')}>
      {({ events }) => (
        <EventEditor params={{ id, eventId }} initialValues={initialValues} events={events} />
      )}
    </QueryView>
  );
}

export function EditEventScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, eventId } = useLocalSearchParams<EventParams>();
  return (
    <QueryView query={useBreedingQuery(id)} screenTitle={t('dogs.tabs.breeding')}>
      {({ events }) => <StoredEventEditor params={{ id, eventId }} events={events} />}
    </QueryView>
  );
}

function StoredEventEditor(props: { params: EventParams; events: BreedingEventView[] }): ReactNode {
  const { params, events } = props;
  // Kept in state, since deleting the event removes it from `events` before the screen closes.
  const [event] = useState(() => events.find(({ id }) => id === params.eventId));
  if (!event) return <Redirect href={`/dogs/${params.id}?tab=breeding`} />;
  return <EventEditor {...props} initialValues={event} storedEvent={event} />;
}
