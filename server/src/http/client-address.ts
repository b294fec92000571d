import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';
import type { PublicEnv } from './api-env.ts';

/** An IPv6 subscriber holds a whole /64, and can send each request from another of its addresses. */
function toSubscriberAddress(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}

/** Counts trusted proxies from the right: entries further left are under the client's control. */
export function getClientAddress(c: Context<PublicEnv>): string {
  const forwardedAddresses = c.req.header('X-Forwarded-For')?.split(',') ?? [];
  const socketAddress = getConnInfo(c).remote.address ?? '';
  const hops = [...forwardedAddresses, socketAddress];
  const address = hops.at(-1 - c.var.services.settings.trustedProxyCount)?.trim();
  return toSubscriberAddress(address ?? socketAddress);
}
