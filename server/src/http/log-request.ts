import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { PublicEnv } from './api-env.ts';

/** Logs the route's pattern, never the URL, which can hold a signature or coordinates. */
export const logRequest: MiddlewareHandler<PublicEnv> = async (c, next) => {
  const startTime = performance.now();
  await next();
  const durationMs = Math.round(performance.now() - startTime);
  c.var.services.logger.info(
    { method: c.req.method, route: routePath(c), status: c.res.status, durationMs },
    'request',
  );
};
