import { type Selectable, sql } from 'kysely';
import type { Database } from '../../src/db/database.ts';
import type { Reports } from '../../src/db/schema.ts';
import type { Command } from '../command.ts';

interface ReportRow extends Selectable<Reports> {
  reporterHandle: string | null;
  reportedHandle: string | null;
  storageKeys: string[];
}

function listReports(db: Database): Promise<ReportRow[]> {
  return db
    .selectFrom('reports')
    .innerJoin('users as reporter', 'reporter.id', 'reports.reporterId')
    .innerJoin('users as reported', 'reported.id', 'reports.reportedUserId')
    .selectAll('reports')
    .select(['reporter.handle as reporterHandle', 'reported.handle as reportedHandle'])
    .select(
      sql<string[]>`array(
        select storage_key from media where media.outing_id = reports.outing_id and is_ready)`.as(
        'storageKeys',
      ),
    )
    .orderBy('reports.createdAt')
    .execute();
}

function formatSubject({ commentId, outingId }: ReportRow): string {
  if (commentId) return `comment ${commentId}`;
  return outingId ? `outing ${outingId}` : 'profile';
}

function formatReport(report: ReportRow): string[] {
  return [
    `Report ${report.id}`,
    `  Sent:    ${report.createdAt.toISOString()} by @${report.reporterHandle ?? ''}`,
    `  Reason:  ${report.reason}`,
    `  Details: ${report.details ?? ''}`,
    `  Subject: ${formatSubject(report)}`,
    `  Author:  @${report.reportedHandle ?? ''} ${report.reportedUserId}`,
    `  Text:    ${report.content ?? ''}`,
    ...report.storageKeys.map((storageKey) => `  File:    ${storageKey}`),
    '',
  ];
}

export const reportsCommand: Command = {
  name: 'reports',
  argumentNames: [],
  summary: 'List the open reports, oldest first',
  async run({ db }) {
    const reports = await listReports(db);
    return [...reports.flatMap(formatReport), `Open reports: ${reports.length}`];
  },
};
