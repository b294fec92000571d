import type { Sex } from '@kennel/domain/dogs/schemas';
import { matchesSearch, sortByName } from '@kennel/domain/text';
import { mdiFamilyTree, mdiPlus } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import { isGone } from '@/features/dogs/pack-filters.ts';
import { usePackQuery } from '@/features/dogs/queries.ts';
import { BottomSheet } from '@/ui/bottom-sheet.tsx';
import { Button } from '@/ui/button.tsx';
import { EmptyState } from '@/ui/empty-state.tsx';
import { List } from '@/ui/list.tsx';
import { QueryFallback } from '@/ui/query-view.tsx';
import { SearchField } from '@/ui/search-field.tsx';
import { type AncestorDraft, AncestorFormSheet } from './ancestor-form-sheet.tsx';
import { ParentRow } from './parent-row.tsx';
import { useAncestorsQuery } from './queries.ts';

interface Props {
  title: string;
  sex: Sex;
  excludedId?: string;
  /** A dog that is gone can still be an ancestor. */
  includesGoneDogs?: boolean;
  /** Takes the id of one of the user's dogs, or of a plain ancestor. */
  onSelect: (parentId: string) => void;
  onClose: () => void;
}

/** Offers the known dogs before a new name, so that each ancestor is entered once. */
export function ParentPicker(props: Props): ReactNode {
  const { title, sex, excludedId, includesGoneDogs, onSelect, onClose } = props;
  const { t } = useTranslation();
  const device = useDevice();
  const packQuery = usePackQuery();
  const ancestorsQuery = useAncestorsQuery();
  const [search, setSearch] = useState('');
  const [draft, setDraft] = useState<AncestorDraft | null>(null);
  if (draft) {
    return (
      <AncestorFormSheet title={title} ancestor={draft} onSaved={onSelect} onClose={onClose} />
    );
  }

  const name = search.trim();
  const pendingQuery = [packQuery, ancestorsQuery].find((query) => !query.data);
  const ownDogs = packQuery.data?.filter((dog) => dog.isOwn && (includesGoneDogs || !isGone(dog)));
  const parents = [...(ownDogs ?? []), ...sortByName(ancestorsQuery.data ?? [])].filter(
    (parent) =>
      parent.sex === sex &&
      parent.id !== excludedId &&
      matchesSearch(`${parent.name} ${parent.studbookNo ?? ''}`, name),
  );
  const emptyState = (
    <EmptyState
      icon={mdiFamilyTree}
      title={t(name ? 'pedigree.picker.noMatch' : `pedigree.picker.noneKnown.${sex}`)}
      message={t('pedigree.picker.emptyMessage')}
    />
  );

  function selectParent(parentId: string): void {
    onClose();
    onSelect(parentId);
  }

  return (
    <BottomSheet
      visible
      layout="list"
      title={title}
      onClose={onClose}
      controls={
        <SearchField
          label={t('pedigree.picker.search')}
          autoCapitalize="words"
          onChangeText={setSearch}
        />
      }
      footer={
        <Button
          variant="main"
          icon={mdiPlus}
          label={name ? t('pedigree.picker.addName', { name }) : t('pedigree.picker.newName')}
          onPress={() => setDraft({ id: device.createUuid(), name, sex })}
        />
      }
    >
      <List
        items={parents}
        getKey={(parent) => parent.id}
        empty={pendingQuery ? undefined : emptyState}
        footer={pendingQuery && <QueryFallback query={pendingQuery} />}
        renderItem={(parent) => (
          <ParentRow parent={parent} onPress={() => selectParent(parent.id)} />
        )}
      />
    </BottomSheet>
  );
}
