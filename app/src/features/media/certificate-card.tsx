import type { OwnDogView } from '@kennel/domain/dogs/views';
import { getMediaId } from '@kennel/domain/media/urls';
import {
  mdiFileCertificateOutline,
  mdiFileReplaceOutline,
  mdiPaperclip,
  mdiTrashCanOutline,
} from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import { IconDisc } from '@/ui/icon-disc.tsx';
import { ListRow } from '@/ui/list-row.tsx';
import { OverflowMenu } from '@/ui/overflow-menu.tsx';
import { RowGroup } from '@/ui/row-group.tsx';
import { useSaveMediaMutation } from './queries.ts';
import { UploadRow } from './upload-row.tsx';
import { usePendingUploads } from './uploads/use-upload-queue.ts';
import { useAddUploadsMutation } from './use-add-uploads-mutation.ts';
import { useCheckPick } from './use-check-pick.ts';
import { useDeleteMedia } from './use-delete-media.ts';

/** Attaches, opens, replaces and removes the PDF of a dog's pedigree certificate. */
export function CertificateCard({
  dog,
}: {
  dog: Pick<OwnDogView, 'id' | 'certificateUrl'>;
}): ReactNode {
  const { t } = useTranslation();
  const { pickCertificate } = useDevice();
  const checkPick = useCheckPick();
  const addMutation = useAddUploadsMutation({ type: 'dog', id: dog.id }, 'queued');
  const saveMutation = useSaveMediaMutation();
  const { deleteMedia, isDeleting } = useDeleteMedia('dog');
  const upload = usePendingUploads(dog.id).find(({ kind }) => kind === 'certificate');
  const mediaId = dog.certificateUrl && getMediaId(dog.certificateUrl);
  const title = t('media.kinds.certificate');
  const attachCertificate = (): void => addMutation.mutate(checkPick(pickCertificate(), 1));

  return (
    <RowGroup>
      {mediaId ? (
        <ListRow
          title={title}
          subtitle={t(saveMutation.isPending ? 'common.loading' : 'media.certificate.openHint')}
          leading={<IconDisc icon={mdiFileCertificateOutline} />}
          disabled={saveMutation.isPending || isDeleting}
          onPress={() =>
            saveMutation.mutate({ mediaId, fileName: 'pedigree.pdf', mimeType: 'application/pdf' })
          }
          action={
            <OverflowMenu
              title={title}
              actions={[
                {
                  label: t('media.certificate.replace'),
                  icon: mdiFileReplaceOutline,
                  onPress: attachCertificate,
                },
                {
                  label: t('media.remove.certificate'),
                  icon: mdiTrashCanOutline,
                  destructive: true,
                  onPress: () => deleteMedia({ id: mediaId, kind: 'certificate' }),
                },
              ]}
            />
          }
        />
      ) : null}
      {upload && <UploadRow upload={upload} />}
      {!mediaId && !upload && (
        <ListRow
          title={t('media.certificate.attach')}
          subtitle={t('media.certificate.attachHint')}
          leading={<IconDisc icon={mdiPaperclip} />}
          onPress={attachCertificate}
        />
      )}
    </RowGroup>
  );
}
