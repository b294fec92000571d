import { accountJobs } from './features/accounts/jobs.ts';
import { outingJobs } from './features/outings/jobs.ts';
import type { Job } from './jobs/job.ts';

export const JOBS: Job[] = [...accountJobs, ...outingJobs];
