import { startHttpServer } from '../src/http/listen.ts';
import { createDevServer } from './dev-server.ts';
import { API_PORT } from './port-numbers.ts';

const JOB_TIMEOUT_SECONDS = 60;

const { app, startWorker } = await createDevServer();
startWorker(JOB_TIMEOUT_SECONDS);
const { port } = await startHttpServer(app, API_PORT);
console.log(`API listening on http://localhost:${port}/api/v1. Mail and pushes are printed here.`);
