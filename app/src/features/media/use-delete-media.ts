import type { MediaKind } from '@kennel/domain/media/schemas';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/ui/use-confirm.tsx';
import { useDeleteMediaMutation } from './queries.ts';
import type { UploadParent } from './uploads/pending-upload.ts';

interface MediaDeletion {
  /** Asks first. */
  deleteMedia: (media: { id: string; kind: MediaKind }) => Promise<void>;
  isDeleting: boolean;
}

export function useDeleteMedia(parentType: UploadParent['type']): MediaDeletion {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const mutation = useDeleteMediaMutation(parentType);
  return {
    isDeleting: mutation.isPending,
    async deleteMedia({ id, kind }) {
      const isConfirmed = await confirm({
        title: t(`media.removeQuestions.${kind}`),
        message: t('media.removeWarning'),
        confirmLabel: t('common.remove'),
        destructive: true,
      });
      if (isConfirmed) mutation.mutate(id);
    },
  };
}
