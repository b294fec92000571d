import { expect } from 'vitest';
import type { TestServer } from './test-server.ts';

const WAITING_QUERIES = `select from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;

/** Resolves once `queryCount` queries are waiting for a lock. */
export async function waitForLockWaiters({ pool }: TestServer, queryCount: number) {
  await expect.poll(async () => (await pool.query(WAITING_QUERIES)).rowCount).toBe(queryCount);
}
