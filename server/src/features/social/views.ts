import type {
  CommentView,
  FeedItemView,
  HunterView,
  ReactionCounts,
} from '@kennel/domain/social/views';
import type { Selectable } from 'kysely';
import type { Comments, FollowStatus, Users } from '../../db/schema.ts';
import type { Caller } from '../../services.ts';
import { toUserSummary } from '../accounts/views.ts';
import type { FeedCardRow } from '../outings/select.ts';
import { toFeedCard } from '../outings/views.ts';

type NameColumns = Pick<Selectable<Users>, 'handle' | 'displayName'>;

export interface HunterRow extends NameColumns {
  id: string;
  outgoingFollow: FollowStatus | null;
  incomingFollow: FollowStatus | null;
}

export interface CommentRow
  extends
    NameColumns,
    Pick<Selectable<Comments>, 'id' | 'userId' | 'text' | 'createdAt' | 'editedAt'> {
  canDelete: boolean;
}

export function toHunterView(hunter: HunterRow): HunterView {
  return {
    ...toUserSummary(hunter),
    outgoingFollow: hunter.outgoingFollow,
    incomingFollow: hunter.incomingFollow,
  };
}

export function toCommentView(comment: CommentRow, viewerId: string): CommentView {
  const { userId, handle, displayName } = comment;
  return {
    id: comment.id,
    author: toUserSummary({ id: userId, handle, displayName }),
    text: comment.text,
    createdAt: comment.createdAt.toISOString(),
    isEdited: comment.editedAt !== null,
    isOwn: userId === viewerId,
    canDelete: comment.canDelete,
  };
}

export function toFeedItem(
  caller: Caller,
  outing: FeedCardRow & { reactionCounts: ReactionCounts },
): FeedItemView {
  const { likeCount, commentCount, liked } = outing.reactionCounts;
  return Object.assign(toFeedCard(caller, outing), { likeCount, commentCount, liked });
}
