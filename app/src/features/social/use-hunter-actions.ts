import type { UserSummary } from '@kennel/domain/accounts/views';
import type { HunterView } from '@kennel/domain/social/views';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/lib/use-me.ts';
import { useConfirm } from '@/ui/use-confirm.tsx';
import { useRelationMutation, type RelationChange } from './hunter-queries.ts';

interface HunterActions {
  /** Asks first, unless the change only sends, answers or withdraws a request. */
  changeRelation: (change: RelationChange, onSuccess?: () => void) => Promise<void>;
  isPending: boolean;
}

export function useHunterActions(hunter: UserSummary & Partial<HunterView>): HunterActions {
  const { t } = useTranslation();
  const { acceptsAllFollowers } = useMe();
  const confirm = useConfirm();
  const mutation = useRelationMutation(hunter.id);
  const name = hunter.displayName;

  async function confirmChange(change: RelationChange): Promise<boolean> {
    if (change === 'block' || change === 'unblock') {
      return confirm({
        title: t(`social.block.${change}Title`, { name }),
        message: t(`social.block.${change}Message`),
        confirmLabel: t(`social.block.${change}`),
        destructive: change === 'block',
      });
    }
    if (change === 'unfollow' && hunter.outgoingFollow === 'approved') {
      return confirm({
        title: t('social.follow.unfollowTitle', { name }),
        message: t('social.follow.unfollowMessage'),
        confirmLabel: t('social.follow.unfollow'),
        destructive: true,
      });
    }
    if (change === 'removeFollower' && hunter.incomingFollow === 'approved') {
      return confirm({
        title: t('social.follow.removeTitle', { name }),
        message: acceptsAllFollowers
          ? t('social.follow.removeMessageAcceptingAll')
          : t('social.follow.removeMessage'),
        confirmLabel: t('common.remove'),
        destructive: true,
      });
    }
    return true;
  }

  return {
    async changeRelation(change, onSuccess) {
      if (await confirmChange(change)) mutation.mutate(change, { onSuccess });
    },
    isPending: mutation.isPending,
  };
}
