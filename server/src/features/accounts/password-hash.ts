import { hash, verify } from '@node-rs/argon2';

// Keyboards encode an accented letter as one code point or as two.
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

/** Uses the library's defaults: argon2id, 19 MiB, two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, normalizePassword(password));
}
