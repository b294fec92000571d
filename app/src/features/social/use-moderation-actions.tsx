import type { UserSummary } from '@kennel/domain/accounts/views';
import { mdiFlagOutline } from '@mdi/js';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/device/device-context.ts';
import type { Action } from '@/ui/action-sheet.tsx';
import { RELATION_ICONS } from './relation-icons.ts';
import { ReportSheet } from './report-sheet.tsx';
import { useHunterActions } from './use-hunter-actions.ts';

/** "Report" and "Block" for a menu. The caller renders `reportSheet`. */
export function useModerationActions(
  hunter: UserSummary,
  onBlocked?: () => void,
): { actions: Action[]; reportSheet: ReactNode } {
  const { t } = useTranslation();
  const { showToast } = useDevice();
  const { changeRelation } = useHunterActions(hunter);
  const [isReporting, setIsReporting] = useState(false);

  function handleBlocked(): void {
    showToast(t('social.block.blocked', { name: hunter.displayName }));
    onBlocked?.();
  }

  return {
    actions: [
      {
        icon: mdiFlagOutline,
        label: t('social.report.action'),
        onPress: () => setIsReporting(true),
      },
      {
        icon: RELATION_ICONS.blocked,
        label: t('social.block.block'),
        onPress: () => changeRelation('block', handleBlocked),
        destructive: true,
      },
    ],
    reportSheet: isReporting && (
      <ReportSheet subject="hunter" subjectId={hunter.id} onClose={() => setIsReporting(false)} />
    ),
  };
}
