import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import type { PublicEnv } from './api-env.ts';

/** Counts trusted proxies from the right: entries further left are under the client's control. */
export function getClientAddress(c: Context<PublicEnv>): string {
  const forwardedAddresses = c.req.header('X-Forwarded-For')?.split(',') ?? [];
  const socketAddress = getConnInfo(c).remote.address ?? '';
  const hops = [...forwardedAddresses, socketAddress];
  return hops.at(-1 - c.var.services.settings.trustedProxyCount)?.trim() ?? socketAddress;
}
