import { applyLike } from '@kennel/domain/social/likes';
import type { ReactionCounts } from '@kennel/domain/social/views';
import { mdiHeart, mdiHeartOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountButton } from './count-button.tsx';
import { useLikeMutation } from './reaction-queries.ts';

interface Props {
  outingId: string;
  counts: ReactionCounts;
  outlined?: boolean;
}

/** Shows a tap at once, and returns to `counts` if the request fails. */
export function LikeButton({ outingId, counts, outlined }: Props): ReactNode {
  const { t } = useTranslation();
  const mutation = useLikeMutation(outingId);
  const { liked, likeCount } = mutation.isPending ? applyLike(counts, mutation.variables) : counts;
  return (
    <CountButton
      role="checkbox"
      aria-checked={liked}
      aria-label={t('social.likes.like', { count: likeCount })}
      icon={liked ? mdiHeart : mdiHeartOutline}
      iconColor={liked ? 'accent' : 'onSurface'}
      count={likeCount}
      outlined={outlined}
      onPress={() => mutation.mutate(!liked)}
    />
  );
}
