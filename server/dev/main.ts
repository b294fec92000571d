import { run } from 'graphile-worker';
import { startHttpServer } from '../src/http/listen.ts';
import { createDevServer } from './dev-server.ts';
import { API_PORT } from './port-numbers.ts';

const { app, workerOptions } = await createDevServer();
// Signal handling releases the locks of running jobs when the watcher restarts the process.
await run({ ...workerOptions, noHandleSignals: false });
const { port } = await startHttpServer(app, API_PORT);
console.log(`API listening on http://localhost:${port}/api/v1. Mail and pushes are printed here.`);
