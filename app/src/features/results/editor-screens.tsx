import { useLocalSearchParams } from 'expo-router';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordId } from '@/lib/use-record-id.ts';
import { QueryView } from '@/ui/query-view.tsx';
import { type ResultParams, useResultQuery, useResultsQuery } from './queries.ts';
import { ResultEditor } from './result-editor.tsx';

export function NewResultScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const resultId = useRecordId();
  return <ResultEditor params={{ id, resultId }} />;
}

export function EditResultScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, resultId } = useLocalSearchParams<ResultParams>();
  const { data, error, isFetching, refetch } = useResultQuery({ id, resultId });
  // The list's copy opens the result at once, also offline.
  const listedResult = useResultsQuery(id).data?.find((result) => result.id === resultId);
  const query = { data: listedResult ?? data, error, isFetching, refetch };
  return (
    <QueryView query={query} screenTitle={t('results.editTitle')}>
      {(result) => <ResultEditor params={{ id, resultId }} result={result} />}
    </QueryView>
  );
}
