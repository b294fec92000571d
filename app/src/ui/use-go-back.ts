import { router, useNavigation } from 'expo-router';
import { useCallback } from 'react';

/**
 * Returns a function that closes the caller's screen. It does nothing once another screen has the
 * focus, as after a double tap or a slow response.
 */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (!navigation.isFocused()) return;
    // A screen opened from a link has no history.
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }, [navigation]);
}
