import closeWithGrace from 'close-with-grace';
import { EnvironmentError, parseEnvironment } from './production/environment.ts';
import { startProcess } from './production/start-process.ts';
import { createLogger } from './src/logger.ts';

const SHUTDOWN_TIMEOUT_MS = 25_000;

try {
  const environment = parseEnvironment(process.env);
  const logger = createLogger(environment.LOG_LEVEL);
  const stopProcess = await startProcess(environment, logger);

  const shutdownOptions = {
    delay: SHUTDOWN_TIMEOUT_MS,
    onTimeout: () => logger.error('shutdown timed out'),
    onSecondSignal: () => logger.error('shutdown interrupted'),
    // Given a bare error, pino would log its message.
    logger: { error: (err: unknown) => logger.error({ err }, 'shutdown failed') },
  };
  closeWithGrace(shutdownOptions, async ({ signal, err }) => {
    logger[err ? 'error' : 'info']({ signal, err }, 'stopping');
    await stopProcess();
  });
} catch (error) {
  if (error instanceof EnvironmentError) console.error(`${error.message}\nSee docs/operations.md.`);
  // No request has been served, so the message holds no user data.
  else createLogger('error').error({ reason: String(error), err: error }, 'start failed');
  process.exit(1);
}
