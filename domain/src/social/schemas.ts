import { type } from 'arktype';
import {
  createNullableTextSchema,
  createRawTextSchema,
  createTextSchema,
  uuidSchema,
} from '../fields.ts';
import { LIMITS } from '../limits.ts';
import { pageQuerySchema } from '../paging.ts';

export const FEED_SCOPES = ['all', 'following'] as const;
export type FeedScope = (typeof FEED_SCOPES)[number];

export const feedQuerySchema = pageQuerySchema.merge({ 'scope?': type.enumerated(...FEED_SCOPES) });
export type FeedQuery = typeof feedQuerySchema.infer;

export const hunterSearchSchema = type({
  '+': 'delete',
  q: createRawTextSchema(LIMITS.nameLength),
});

export const RELATION_KINDS = ['requests', 'followers', 'following', 'blocked'] as const;
export type RelationKind = (typeof RELATION_KINDS)[number];

export const relationParamSchema = type({ kind: type.enumerated(...RELATION_KINDS) });

export const commentParamSchema = type({ id: uuidSchema, commentId: uuidSchema });

export const commentInputSchema = type({
  '+': 'delete',
  text: createTextSchema(LIMITS.commentLength),
});
export type CommentInput = typeof commentInputSchema.infer;

export const REPORT_REASONS = [
  'harassment',
  'illegal',
  'graphic',
  'privacy',
  'spam',
  'other',
] as const;

export const reportInputSchema = type({
  '+': 'delete',
  subject: "'outing' | 'comment' | 'hunter'",
  subjectId: uuidSchema,
  reason: type.enumerated(...REPORT_REASONS),
  'details?': createNullableTextSchema(LIMITS.commentLength),
});
export type ReportInput = typeof reportInputSchema.infer;
export type ReportTarget = Pick<ReportInput, 'subject' | 'subjectId'>;
