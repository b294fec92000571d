import type { AncestorView } from '@kennel/domain/pedigree/views';
import { mdiPencilOutline } from '@mdi/js';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SEX_SYMBOLS } from '@/features/dogs/dog-labels.ts';
import { HeroHeader } from '@/ui/hero-header.tsx';
import { QueryView } from '@/ui/query-view.tsx';
import { Screen } from '@/ui/screen.tsx';
import { useGoBack } from '@/ui/use-go-back.ts';
import { AncestorFormSheet } from './ancestor-form-sheet.tsx';
import { PedigreeBody } from './pedigree-body.tsx';
import { useAncestorQuery } from './queries.ts';
import { useDeleteAncestor } from './use-delete-ancestor.ts';

/** The pedigree of a dog outside the pack: a distant ancestor, or a stud. */
export function AncestorScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryView query={useAncestorQuery(id)} screenTitle={t('dogs.tabs.pedigree')}>
      {(ancestor) => <AncestorProfile ancestor={ancestor} />}
    </QueryView>
  );
}

function AncestorProfile({ ancestor }: { ancestor: AncestorView }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [isEditing, setIsEditing] = useState(false);
  const deleteAction = useDeleteAncestor(ancestor, goBack);
  const editLabel = t('pedigree.actions.edit');
  const details = [t('dogs.tabs.pedigree'), SEX_SYMBOLS[ancestor.sex], ancestor.studbookNo];
  return (
    <Screen
      header={
        <HeroHeader
          title={ancestor.name}
          subtitle={details.filter(Boolean).join(' · ')}
          actions={[
            { icon: mdiPencilOutline, label: editLabel, onPress: () => setIsEditing(true) },
          ]}
          overflowActions={[deleteAction]}
        />
      }
    >
      <PedigreeBody root={{ collection: 'ancestors', id: ancestor.id }} />
      {isEditing && (
        <AncestorFormSheet
          title={editLabel}
          ancestor={ancestor}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}
