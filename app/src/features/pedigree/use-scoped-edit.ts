import { type EditScope, otherPedigreesErrorSchema } from '@kennel/domain/pedigree/schemas';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/lib/api-error.ts';
import { useConfirm } from '@/ui/use-confirm.tsx';

/** Resolves to null when the user declines. */
type SendScopedEdit = <Result>(
  sendEdit: (scope: EditScope) => Promise<Result>,
) => Promise<Result | null>;

/** Sends edits of the pedigree of `rootId`, asking first about any other dog that they reach. */
export function useScopedEdit(rootId: string): SendScopedEdit {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async (sendEdit) => {
    try {
      return await sendEdit({ onlyFor: rootId });
    } catch (error) {
      if (!(error instanceof ApiError && otherPedigreesErrorSchema.allows(error.body))) throw error;
      const { dogNames } = error.body;
      const isConfirmed = await confirm({
        title: t('pedigree.others.title', { count: dogNames.length }),
        message: t('pedigree.others.message', { names: dogNames.join(', ') }),
        confirmLabel: t('pedigree.others.confirm'),
      });
      return isConfirmed ? sendEdit({}) : null;
    }
  };
}
