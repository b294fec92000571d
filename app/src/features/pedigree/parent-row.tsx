import type { DogView } from '@kennel/domain/dogs/views';
import type { AncestorView } from '@kennel/domain/pedigree/views';
import { mdiFamilyTree } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DogAvatar } from '@/features/dogs/dog-avatar.tsx';
import { IconButton } from '@/ui/icon-button.tsx';
import { IconDisc } from '@/ui/icon-disc.tsx';
import { ListRow } from '@/ui/list-row.tsx';
import { useDeleteAncestor } from './use-delete-ancestor.ts';

const AVATAR_SIZE = 40;

interface Props {
  parent: DogView | AncestorView;
  onPress: () => void;
}

export function ParentRow({ parent, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const rowProps = { title: parent.name, trailing: null, onPress };
  if ('isOwn' in parent) {
    const details = [t('pedigree.picker.ownDog'), parent.breed, parent.studbookNo];
    return (
      <ListRow
        {...rowProps}
        leading={<DogAvatar dog={parent} size={AVATAR_SIZE} />}
        subtitle={details.filter(Boolean).join(' · ')}
      />
    );
  }
  const { sex, childName, studbookNo } = parent;
  const relation = childName && t(`pedigree.picker.parentOf.${sex}`, { name: childName });
  return (
    <ListRow
      {...rowProps}
      leading={<IconDisc icon={mdiFamilyTree} tone="neutral" size={AVATAR_SIZE} />}
      subtitle={[relation, studbookNo].filter(Boolean).join(' · ')}
      // An ancestor in no pedigree, such as a mistyped one, can be reached only from here.
      action={childName === null && <DeleteButton ancestor={parent} />}
    />
  );
}

function DeleteButton({ ancestor }: { ancestor: AncestorView }): ReactNode {
  const { icon, label, onPress } = useDeleteAncestor(ancestor);
  return <IconButton icon={icon} label={label} color="onSurfaceVariant" onPress={onPress} />;
}
