import type { ReactionCounts } from './views.ts';

/** Returns `counts` as they are once the viewer's like is set to `liked`. */
export function applyLike<Counts extends ReactionCounts>(counts: Counts, liked: boolean): Counts {
  if (counts.liked === liked) return counts;
  return { ...counts, liked, likeCount: counts.likeCount + (liked ? 1 : -1) };
}
