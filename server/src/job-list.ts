import { accountJobs } from './features/accounts/jobs.ts';
import { mediaJobs } from './features/media/jobs.ts';
import { notificationJobs } from './features/notifications/jobs.ts';
import { outingJobs } from './features/outings/jobs.ts';
import { removalJobs } from './features/removal/jobs.ts';
import { socialJobs } from './features/social/jobs.ts';
import type { Job } from './jobs/job.ts';

export const JOBS: Job[] = [
  ...accountJobs,
  ...notificationJobs,
  ...mediaJobs,
  ...outingJobs,
  ...socialJobs,
  ...removalJobs,
];
