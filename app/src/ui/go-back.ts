import { router } from 'expo-router';

/** A screen opened from a link or a notification has no history, so it returns to the start. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
