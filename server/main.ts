import closeWithGrace from 'close-with-grace';
import { EnvironmentError, parseEnvironment } from './production/environment.ts';
import { startProcess } from './production/start-process.ts';
import { createLogger } from './src/logger.ts';

const SHUTDOWN_TIMEOUT_MS = 25_000;

try {
  const environment = parseEnvironment(process.env);
  const logger = createLogger(environment.LOG_LEVEL);
  const stopProcess = await startProcess(environment, logger);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ signal, err }) => {
    logger[err ? 'error' : 'info']({ signal, err }, 'stopping');
    await stopProcess();
  });
} catch (error) {
  if (error instanceof EnvironmentError) console.error(`${error.message}\nSee docs/operations.md.`);
  else createLogger('error').error({ err: error }, 'start failed');
  process.exit(1);
}
