import type { OutingSummary, OutingView } from '@kennel/domain/outings/views';
import type {
  CommentView,
  FeedItemView,
  HunterView,
  ReactionsView,
} from '@kennel/domain/social/views';

export const HUNTER: HunterView = {
  id: '00000000-0000-4000-8000-000000000002',
  handle: 'tanargue',
  displayName: 'Rallye',
  outgoingFollow: null,
  incomingFollow: null,
};

const SUMMARY: OutingSummary = {
  id: '00000000-0000-4000-8000-000000000003',
  authorId: HUNTER.id,
  author: HUNTER,
  isAuthor: false,
  teamId: null,
  teamName: null,
  kind: 'hunt',
  huntName: null,
  date: '2027-01-07',
  start: null,
  end: null,
  game: 'hare',
  visibility: 'public',
  hidePlace: true,
  hideBag: true,
  publishedAt: '2027-01-07T18:00:00.000Z',
  media: [],
};

export const REACTIONS: ReactionsView = {
  likeCount: 3,
  commentCount: 1,
  liked: false,
  canReact: true,
};

export const OUTING: OutingView = { ...SUMMARY, story: 'A long line', dogs: [], bestDogId: null };

export const FEED_ITEM: FeedItemView = {
  ...SUMMARY,
  ...REACTIONS,
  storyExcerpt: 'A long line',
  dogCount: 0,
  bestDog: null,
};

export const COMMENT: CommentView = {
  id: '00000000-0000-4000-8000-000000000004',
  author: HUNTER,
  text: 'Bravo',
  createdAt: '2027-01-07T19:00:00.000Z',
  isEdited: false,
  isOwn: false,
  canDelete: true,
};
