import { useGlobalSearchParams, usePathname, useSegments } from 'expo-router';

export const HOME_PATH = '/pack';

/** The current path with its query string. */
export function useCurrentPath(): string {
  const pathname = usePathname();
  const segments: string[] = useSegments();
  const queryEntries = Object.entries(useGlobalSearchParams<Record<string, string>>()).filter(
    ([name]) => !segments.includes(`[${name}]`),
  );
  const query = new URLSearchParams(queryEntries).toString();
  return query ? `${pathname}?${query}` : pathname;
}

/** Accepts only a path inside the app: anyone can write a link with a `next` parameter. */
export function toReturnPath(next: unknown): string {
  return typeof next === 'string' && /^\/[a-z]/.test(next) ? next : HOME_PATH;
}
