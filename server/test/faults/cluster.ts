import { sql } from 'kysely';
import { vi } from 'vitest';
import { startDatabaseProxy } from '../support/fault-proxy.ts';
import type { Installation, RunningServer } from './installation.ts';

const APPLICATION_NAME = 'server-under-test';

/** Two servers on one database, and the faults that a test can inflict on them. */
export async function startCluster({ settings, db, startServer }: Installation) {
  const databaseProxy = await startDatabaseProxy(settings.DATABASE_URL);
  const servers: RunningServer[] = [];
  let requestCount = 0;

  async function addServer() {
    servers.push(
      await startServer({
        DATABASE_URL: databaseProxy.databaseUrl,
        PGAPPNAME: APPLICATION_NAME,
        JOB_TIMEOUT_SECONDS: '3',
      }),
    );
  }

  /** Alternates between the running servers, as a load balancer does. */
  function getOrigin() {
    const server = servers[requestCount++ % servers.length];
    if (!server) throw new Error('No server is running.');
    return server.origin;
  }

  async function killOlderServer() {
    await servers.shift()?.stop('SIGKILL');
    await addServer();
  }

  async function killBothServers() {
    await Promise.all([killOlderServer(), killOlderServer()]);
  }

  async function cutDatabaseConnections() {
    databaseProxy.setState('down');
    await vi.waitUntil(databaseProxy.hasBlockedTraffic, { timeout: 60_000 });
    databaseProxy.setState('up');
  }

  async function terminateDatabaseSessions() {
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = ${APPLICATION_NAME}`.execute(db);
  }

  await Promise.all([addServer(), addServer()]);
  return {
    getOrigin,
    /** Each resolves when both servers are running again. */
    faults: [killOlderServer, killBothServers, cutDatabaseConnections, terminateDatabaseSessions],
    stop: databaseProxy.stop,
  };
}
