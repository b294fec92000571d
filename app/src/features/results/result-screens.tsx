import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import { QueryView } from '@/ui/query-view.tsx';
import { type ResultParams, useResultQuery } from './queries.ts';
import { ResultEditor } from './result-editor.tsx';

export function NewResultScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const device = useDevice();
  const [resultId] = useState(() => device.createUuid());
  return <ResultEditor params={{ id, resultId }} />;
}

export function EditResultScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, resultId } = useLocalSearchParams<ResultParams>();
  return (
    <QueryView query={useResultQuery({ id, resultId })} screenTitle={t('results.editTitle')}>
      {(result) => <ResultEditor params={{ id, resultId }} result={result} />}
    </QueryView>
  );
}
