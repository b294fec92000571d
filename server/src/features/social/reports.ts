import type { ReportInput } from '@kennel/domain/social/schemas';
import { compact } from 'es-toolkit';
import { canSeeOuting, requireOuting } from '../../access/outings.ts';
import { canSeeComment } from '../../access/reactions.ts';
import { requireReportableHunter } from '../../access/teams.ts';
import { runInTransaction } from '../../db/database.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { RateLimit } from '../../http/rate-limiter.ts';
import { enqueueJob } from '../../jobs/job.ts';
import type { Caller } from '../../services.ts';
import { requireOtherUser } from './follows.ts';
import { announceReportsJob } from './jobs.ts';

const REPORT_LIMIT: RateLimit = { name: 'report', maxRequests: 20, windowMinutes: 24 * 60 };

interface ReportedContent {
  reportedUserId: string;
  outingId?: string;
  commentId?: string;
  content: string | null;
}

type ContentLoader = (caller: Caller, subjectId: string) => Promise<ReportedContent>;

/** Each throws a 404 unless the reporter sees the subject. */
const CONTENT_LOADERS: Record<ReportInput['subject'], ContentLoader> = {
  async outing({ db, viewerId }, outingId) {
    const outing = await requireOuting(db, viewerId, outingId, 'see');
    const placeName = outing.hidePlace ? null : outing.placeName;
    const content = compact([outing.game, placeName, outing.huntName, outing.story]).join(' | ');
    return { reportedUserId: outing.authorId, outingId, content };
  },

  comment({ db, viewerId }, commentId) {
    return db
      .selectFrom('comments')
      .innerJoin('outings', 'outings.id', 'comments.outingId')
      .select(['userId as reportedUserId', 'comments.id as commentId', 'text as content'])
      .where('comments.id', '=', commentId)
      .where(canSeeOuting(viewerId))
      .where(canSeeComment(viewerId))
      .executeTakeFirstOrThrow(createNotFoundError);
  },

  async hunter({ db, viewerId }, hunterId) {
    const { displayName } = await requireReportableHunter(db, viewerId, hunterId);
    return { reportedUserId: hunterId, content: displayName };
  },
};

/** A second report of one subject by one user is ignored while the first is open. */
export async function createReport(
  caller: Caller,
  { subject, subjectId, reason, details }: ReportInput,
): Promise<void> {
  const reportedContent = await CONTENT_LOADERS[subject](caller, subjectId);
  requireOtherUser(caller.viewerId, reportedContent.reportedUserId);
  await caller.rateLimiter.countRequest(REPORT_LIMIT, caller.viewerId);
  await runInTransaction(caller, async ({ db, clock, viewerId }) => {
    const newReport = await db
      .insertInto('reports')
      .values({ ...reportedContent, reporterId: viewerId, reason, details, createdAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (newReport)
      await enqueueJob(db, announceReportsJob, {}, { jobKey: announceReportsJob.name });
  });
}
