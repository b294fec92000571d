import pg from 'pg';

const FOREIGN_KEY_VIOLATION = '23503';
const DEADLOCK_DETECTED = '40P01';

// SQLSTATE classes: connection exception, transaction rollback, insufficient resources, and
// operator intervention, which includes the statement timeout.
const TRANSIENT_SQLSTATE = /^(08|40|53|57)/;
const NETWORK_ERROR_CODE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)$/;
// pg gives its own errors no code, and a missing Unix socket is `connect ENOENT`.
const CONNECTION_ERROR_MESSAGE =
  /^(connect E|Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function getViolatedConstraint(error: unknown): string | undefined {
  return error instanceof pg.DatabaseError ? error.constraint : undefined;
}

export function isForeignKeyViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION;
}

export function isDeadlock(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
}

/** True when the same request may succeed later. */
export function isTransientError(error: Error): boolean {
  const code = 'code' in error ? String(error.code) : '';
  if (error instanceof pg.DatabaseError) return TRANSIENT_SQLSTATE.test(code);
  return NETWORK_ERROR_CODE.test(code) || CONNECTION_ERROR_MESSAGE.test(error.message);
}
