import type { MiddlewareHandler } from 'hono';
import { cors } from 'hono/cors';

const handlePreflight = cors({ maxAge: 86_400 });

/** Any origin may call: credentials are bearer tokens, which a browser never adds by itself. */
export const allowAnyOrigin: MiddlewareHandler = (c, next) => {
  if (c.req.method === 'OPTIONS') return handlePreflight(c, next);
  // `cors` creates a response before the handler does, which makes Hono stream every body.
  c.header('Access-Control-Allow-Origin', '*');
  c.header('Access-Control-Expose-Headers', '*');
  return next();
};
