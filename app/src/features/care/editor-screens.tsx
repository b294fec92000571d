import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/lib/use-today.ts';
import { QueryView } from '@/ui/query-view.tsx';
import { CareEditor } from './care-editor.tsx';
import { getEditValues, getNewValues, getRepeatValues } from './care-form.ts';
import { useCareEntryQuery } from './queries.ts';
import { useCareText } from './use-care-text.ts';

export function NewCareScreen(): ReactNode {
  const { t } = useTranslation();
  const { dogId, target } = useLocalSearchParams<{ dogId?: string; target?: 'kennel' }>();
  const today = useToday();
  const dogIds = dogId ? [dogId] : [];
  return (
    <CareEditor
      title={t('care.logCare')}
      initialValues={getNewValues(target === 'kennel' ? null : dogIds, today)}
    />
  );
}

export function EditCareScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryView query={useCareEntryQuery(id)} screenTitle={t('care.editor.editTitle')}>
      {(entry) => (
        <CareEditor
          title={t('care.editor.editTitle')}
          savedEntry={entry}
          initialValues={getEditValues(entry)}
        />
      )}
    </QueryView>
  );
}

/** Opened by "Done" on a reminder. */
export function RepeatCareScreen(): ReactNode {
  const { t } = useTranslation();
  const { getShortTitle } = useCareText();
  const { id, dogId } = useLocalSearchParams<{ id: string; dogId?: string }>();
  const today = useToday();
  return (
    <QueryView query={useCareEntryQuery(id)} screenTitle={t('care.logCare')}>
      {(entry) => (
        <CareEditor
          title={getShortTitle(entry)}
          initialValues={getRepeatValues(entry, today, dogId)}
        />
      )}
    </QueryView>
  );
}
