import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

// Expo puts a content hash in the name of every file under these directories.
const HASHED_FILE_PATH = /^\/(_expo\/static|assets)\//;

/** Serves the exported single-page app: any path without an extension gets `index.html`. */
export function createWebApp(webDirectory: string): Hono {
  const serveIndex = serveStatic({ root: webDirectory, path: 'index.html' });
  const app = new Hono();
  app.get('*', async (c, next) => {
    await next();
    const isImmutable = c.res.ok && HASHED_FILE_PATH.test(c.req.path);
    c.header('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
  });
  // Apple requires this file to have no extension, and still to be served as JSON.
  app.get('/.well-known/apple-app-site-association', async (c, next) => {
    await next();
    c.header('Content-Type', 'application/json');
  });
  app.get('*', serveStatic({ root: webDirectory, precompressed: true }));
  app.get('*', (c, next) => (c.req.path.includes('.') ? next() : serveIndex(c, next)));
  return app;
}
