import { mdiCameraOutline, mdiTrashCanOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/ui/avatar.tsx';
import { Button } from '@/ui/button.tsx';
import { IconButton } from '@/ui/icon-button.tsx';
import { Column, Row } from '@/ui/layout.tsx';
import type { DogPhotoEdit } from './use-dog-photo-edit.ts';
import { useSourceSheet } from './use-source-sheet.tsx';

export function DogPhotoField({ edit }: { edit: DogPhotoEdit }): ReactNode {
  const { t } = useTranslation();
  const { hasPhoto, previewUri, setChange } = edit;
  const label = t(hasPhoto ? 'media.dogPhoto.change' : 'media.dogPhoto.add');
  const { sheet, openSheet } = useSourceSheet({
    title: label,
    mediaType: 'photo',
    maxCount: 1,
    async onPick(files) {
      const [file] = await files;
      if (file) setChange(file);
    },
  });

  return (
    <Row gap="md">
      {hasPhoto && <Avatar name="" size={72} image={previewUri ? { uri: previewUri } : null} />}
      <Column fill>
        <Button
          variant="tonal"
          icon={hasPhoto ? undefined : mdiCameraOutline}
          label={label}
          onPress={openSheet}
        />
      </Column>
      {hasPhoto && (
        <IconButton
          icon={mdiTrashCanOutline}
          label={t('media.remove.photo')}
          onPress={() => setChange('removed')}
        />
      )}
      {sheet}
    </Row>
  );
}
