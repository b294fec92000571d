import type { Job } from '../../jobs/job.ts';

/** Tells the operator that reports are waiting. The mail holds no user data. */
export const announceReportsJob: Job = {
  name: 'announce-reports',
  outsideService: 'mail',
  async run({ db, mailer, settings }) {
    const { reportCount } = await db
      .selectFrom('reports')
      .select((eb) => eb.cast<number>(eb.fn.countAll(), 'integer').as('reportCount'))
      .executeTakeFirstOrThrow();
    if (reportCount === 0) return;
    await mailer.sendMail({
      to: settings.contactEmail,
      subject: `Open reports: ${reportCount}`,
      text: 'List them with: npm run operator -- reports',
    });
  },
};

export const socialJobs: Job[] = [announceReportsJob];
