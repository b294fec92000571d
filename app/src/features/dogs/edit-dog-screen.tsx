import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/ui/query-view.tsx';
import { DogEditor } from './dog-editor.tsx';
import { useDogQuery } from './queries.ts';

export function EditDogScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryView query={useDogQuery(id)} screenTitle={t('dogs.editor.editTitle')}>
      {(dog) => (dog.isOwn ? <DogEditor dog={dog} /> : <Redirect href={`/dogs/${id}`} />)}
    </QueryView>
  );
}
