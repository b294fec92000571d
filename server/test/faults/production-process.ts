import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { levels } from 'pino';

const ENTRY_PATH = fileURLToPath(new URL('../../dist/main.js', import.meta.url));

/** Runs what `npm start` runs. `started` resolves to the server's origin. */
export function spawnProductionProcess(environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--conditions=compiled', ENTRY_PATH], {
    env: environment,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const messages: string[] = [];
  const errorLines: string[] = [];
  createInterface(child.stderr).on('line', (line) => errorLines.push(line));

  const exited = once(child, 'close').then(([exitCode, signal]) => ({
    exitCode,
    signal,
    errorOutput: errorLines.join('\n'),
  }));
  const started = new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const { msg, port, level } = JSON.parse(line);
      messages.push(msg);
      if (level === levels.values.error) errorLines.push(line);
      if (msg === 'started') resolve(`http://127.0.0.1:${port}`);
    });
    void exited.then(({ exitCode, errorOutput }) =>
      reject(new Error(`The server exited with code ${exitCode}: ${errorOutput}`)),
    );
  });

  function stop(signal: NodeJS.Signals) {
    child.kill(signal);
    return exited;
  }

  return { started, messages, stop };
}
