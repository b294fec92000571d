import { type DestinationStream, type Logger, pino } from 'pino';

// Other properties can hold user data: a PostgreSQL error's `detail` quotes the row.
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return { type: error.name, code: 'code' in error ? error.code : undefined, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
