import type { Job } from '../../jobs/job.ts';
import { sendCodeJob } from './codes.ts';
import { getSessionCutoff } from './sessions.ts';

const deleteExpiredCredentialsJob: Job = {
  name: 'delete-expired-credentials',
  schedule: '17 * * * *',
  async run({ db, clock }) {
    const now = clock.now();
    await db.deleteFrom('sessions').where('refreshedAt', '<', getSessionCutoff(now)).execute();
    await db.deleteFrom('rateLimits').where('expire', '<', String(now.getTime())).execute();
  },
};

export const accountJobs: Job[] = [sendCodeJob, deleteExpiredCredentialsJob];
