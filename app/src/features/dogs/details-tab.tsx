import { formatChip } from '@kennel/domain/dogs/chip';
import type { DogView, OwnDogView } from '@kennel/domain/dogs/views';
import { mdiBugle, mdiCandle, mdiHomeExportOutline, mdiHomeHeart, mdiPaw, mdiSleep } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UploadList } from '@/features/media/upload-list.tsx';
import { DogSharing } from '@/features/teams/dog-sharing.tsx';
import { useFormat } from '@/i18n/use-format.ts';
import { useToday } from '@/lib/use-today.ts';
import { DetailRow } from '@/ui/detail-row.tsx';
import { IconDisc } from '@/ui/icon-disc.tsx';
import { ListRow } from '@/ui/list-row.tsx';
import { PrivateNote } from '@/ui/private-note.tsx';
import { RowGroup } from '@/ui/row-group.tsx';
import { ScrollBody } from '@/ui/scroll-body.tsx';
import { SectionTitle } from '@/ui/section-title.tsx';
import { useStatusLabel } from './dog-labels.ts';
import { isPuppy } from './pack-filters.ts';
import { useDogGroupsQuery } from './queries.ts';
import { StatusSheet } from './status-sheet.tsx';

const STATUS_ICONS = {
  hunting: mdiBugle,
  resting: mdiSleep,
  retired: mdiHomeHeart,
  rehomed: mdiHomeExportOutline,
  dead: mdiCandle,
};

export function DetailsTab({ dog }: { dog: DogView }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const statusLabel = useStatusLabel(dog);
  const groups = useDogGroupsQuery().data?.filter(({ dogIds }) => dogIds.includes(dog.id)) ?? [];
  return (
    <ScrollBody>
      <UploadList parentId={dog.id} kind="photo" />
      <RowGroup>
        {dog.isOwn && <StatusRow dog={dog} label={statusLabel} />}
        {!dog.isOwn && <DetailRow label={t('dogs.fields.owner')} value={dog.ownerName} />}
        {!dog.isOwn && <DetailRow label={t('dogs.fields.status')} value={statusLabel} />}
      </RowGroup>
      <RowGroup>
        <DetailRow label={t('dogs.fields.sex')} value={t(`dogs.sexes.${dog.sex}`)} />
        <DetailRow label={t('dogs.fields.breed')} value={dog.breed} />
        <DetailRow
          label={t('dogs.fields.birthDate')}
          value={dog.birthDate && formatDay(dog.birthDate, 'full')}
        />
        <DetailRow label={t('dogs.fields.specialty')} value={dog.specialty} />
        {groups.length > 0 && (
          <DetailRow
            label={t('dogs.groups.title')}
            value={groups.map(({ name }) => name).join(', ')}
          />
        )}
      </RowGroup>
      <SectionTitle title={t('dogs.identification')} />
      <RowGroup>
        <DetailRow label={t('dogs.fields.studbookNo')} value={dog.studbookNo} />
        {dog.isOwn && (
          <DetailRow label={t('dogs.fields.chip')} value={dog.chip && formatChip(dog.chip)} />
        )}
        {dog.isOwn && <DetailRow label={t('dogs.fields.tattoo')} value={dog.tattoo} />}
      </RowGroup>
      {dog.isOwn && <PrivateNote message={t('dogs.profile.privateNote')} />}
      {dog.isOwn && <DogSharing dog={dog} />}
    </ScrollBody>
  );
}

function StatusRow({ dog, label }: { dog: OwnDogView; label: string }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isTooYoung = isPuppy(dog, useToday()) && dog.isAvailable;
  return (
    <>
      <ListRow
        leading={
          <IconDisc
            icon={isTooYoung ? mdiPaw : STATUS_ICONS[dog.status]}
            tone={dog.isAvailable ? 'primary' : 'neutral'}
          />
        }
        title={isTooYoung ? t('dogs.puppy') : label}
        subtitle={t('dogs.profile.changeStatus')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <StatusSheet dog={dog} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
