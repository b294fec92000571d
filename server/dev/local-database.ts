import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKET_DIRECTORY = '/var/run/postgresql';
const INVALID_CATALOG_NAME = '3D000';

/** `DATABASE_URL`, or a database of the project's own on the local server. */
export function getDevDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  // Linux packages accept the system user without a password on the socket only.
  const host =
    process.env.PGHOST ??
    (existsSync(`${SOCKET_DIRECTORY}/.s.PGSQL.5432`) ? SOCKET_DIRECTORY : 'localhost');
  const user = process.env.PGUSER ?? userInfo().username;
  return `postgres:///kennel_log_dev?${new URLSearchParams({ host, user })}`;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** The URL of another database on the server of `getDevDatabaseUrl`. */
export function getSiblingUrl(databaseName: string): string {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

export async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const template = templateUrl ? quoteDatabaseName(templateUrl) : 'template0';
  await runStatement(
    getSiblingUrl('postgres'),
    `create database ${quoteDatabaseName(databaseUrl)} template ${template} encoding 'UTF8'`,
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === INVALID_CATALOG_NAME)) throw error;
    await createDatabase(databaseUrl);
  }
}

/** Creates an empty database, or a copy of `templateUrl`, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const databaseUrl = getSiblingUrl(`kennel_log_tmp_${randomBytes(6).toString('hex')}`);
  await createDatabase(databaseUrl, templateUrl);
  return databaseUrl;
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runStatement(
    getSiblingUrl('postgres'),
    `drop database ${quoteDatabaseName(databaseUrl)} with (force)`,
  );
}
