import { pick } from 'es-toolkit';
import { type DestinationStream, type Logger, pino } from 'pino';
import { isTransientError } from './db/errors.ts';

// Set by Node, pg, Nodemailer and Expo's SDK. None of them quotes a value.
const DIAGNOSTIC_KEYS = ['code', 'syscall', 'table', 'constraint', 'responseCode', 'statusCode'];
const STACK_FRAME = /(?<=^ +at ).+/gm;

/** An error whose message holds no user data, and is therefore logged. */
export class LoggableError extends Error {}

/** Omits other messages: PostgreSQL's can quote a value, and an SMTP server's the recipient. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const hasSafeMessage = error instanceof LoggableError || isTransientError(error);
  const properties: Record<string, unknown> = { ...error };
  return {
    type: error.name,
    message: hasSafeMessage ? error.message : undefined,
    ...pick(properties, DIAGNOSTIC_KEYS),
    stack: error.stack?.replace(error.message, '').match(STACK_FRAME),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
