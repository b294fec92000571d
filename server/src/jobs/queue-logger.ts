import { Logger as QueueLogger } from 'graphile-worker';
import type { Logger } from 'pino';

/** Forwards warnings and errors without their metadata, which holds job payloads. */
export function createQueueLogger(logger: Logger): QueueLogger {
  return new QueueLogger(() => (level: string, message, metadata) => {
    // A failed job has already logged its own error.
    if (metadata?.failure) return;
    if (level === 'error' || level === 'warning') logger.warn(message);
  });
}
