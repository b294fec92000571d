import type { FieldError } from '@kennel/domain/errors';
import { LIMITS } from '@kennel/domain/limits';
import { findDurationError, findSizeError } from '@kennel/domain/media/file-limits';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import type { PickedFile, PickResult } from '@/device/picked-file.ts';
import { getFieldErrorMessage } from '@/i18n/error-message.ts';
import { useConfirm } from '@/ui/use-confirm.tsx';

function findFileError({ kind, bytes, durationSec }: PickedFile): FieldError | null {
  if (bytes === 0) return { code: 'file_damaged' };
  return findDurationError(durationSec ?? 0) ?? findSizeError(kind, bytes);
}

type CheckPick = (pick: Promise<PickResult>, maxCount: number) => Promise<PickedFile[]>;

/** Returns a function that resolves to a picker's acceptable files, and tells the user about the rest. */
export function useCheckPick(): CheckPick {
  const { t } = useTranslation();
  const { showToast, openSystemSettings } = useDevice();
  const confirm = useConfirm();

  async function offerSystemSettings(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('media.permission.title'),
      message: t('media.permission.message'),
      confirmLabel: t('media.permission.openSettings'),
    });
    if (isConfirmed) await openSystemSettings?.();
  }

  function selectAcceptableFiles(files: PickedFile[], maxCount: number): PickedFile[] {
    const validFiles = files.filter((file) => !findFileError(file));
    const errors = files.flatMap((file) => findFileError(file) ?? []);
    if (validFiles.length > maxCount)
      errors.push({ code: 'too_many_media', limit: LIMITS.mediaPerOuting });
    for (const message of new Set(errors.map(getFieldErrorMessage))) showToast(message, 'error');
    return validFiles.slice(0, maxCount);
  }

  return async (pick, maxCount) => {
    const result = await pick.catch(() => 'unreadable' as const);
    if (Array.isArray(result)) return selectAcceptableFiles(result, maxCount);
    if (result === 'permission_denied') await offerSystemSettings();
    else showToast(t(`media.pickErrors.${result}`), 'error');
    return [];
  };
}
