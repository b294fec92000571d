import { createHmac, timingSafeEqual } from 'node:crypto';

type MessagePart = string | number | null;

/** The first of `parts` names the purpose, so that a signature is valid for no other. */
export function computeHmac(secret: string, parts: MessagePart[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}

export function verifyHmac(secret: string, parts: MessagePart[], signature: string): boolean {
  const expected = Buffer.from(computeHmac(secret, parts));
  const actual = Buffer.from(signature);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}
