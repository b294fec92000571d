import type { UserSummary } from '../accounts/views.ts';
import type { FeedCardView } from '../outings/views.ts';
import type { RelationKind } from './schemas.ts';

type FollowStatus = 'pending' | 'approved';

export interface HunterView extends UserSummary {
  /** The viewer's follow of this hunter. */
  outgoingFollow: FollowStatus | null;
  /** This hunter's follow of the viewer. */
  incomingFollow: FollowStatus | null;
}

export type RelationCounts = Record<RelationKind, number>;

/** The counts exclude likes and comments that are hidden from the viewer. */
export interface ReactionCounts {
  likeCount: number;
  commentCount: number;
  /** Whether the viewer likes the outing. */
  liked: boolean;
}

export interface ReactionsView extends ReactionCounts {
  /** False on a team's outing when a block stands between the viewer and its author. */
  canReact: boolean;
}

export interface FeedItemView extends FeedCardView, ReactionCounts {}

export interface CommentView {
  id: string;
  author: UserSummary;
  text: string;
  createdAt: string;
  isEdited: boolean;
  isOwn: boolean;
  canDelete: boolean;
}
