import { useEffect, useEffectEvent } from 'react';
import { Keyboard, TextInput, type KeyboardEvent, type ScrollView } from 'react-native';
import { spacing } from './theme.ts';

/**
 * Scrolls the focused input back into view once the keyboard has shortened the scroll view.
 * Android's scroll view does this by itself, but that of iOS does not.
 */
export function useScrollToFocusedInput(getScrollView: () => ScrollView | null | undefined): void {
  const scrollToInput = useEffectEvent(({ endCoordinates: keyboard }: KeyboardEvent) => {
    const scrollView = getScrollView();
    const viewport = scrollView?.getNativeScrollRef();
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !viewport?.contains(input)) return;

    const hiddenHeight =
      input.getBoundingClientRect().bottom - viewport.getBoundingClientRect().bottom;
    if (hiddenHeight <= 0) return;
    // In a long text, scrolling further than the keyboard's height would pass the caret.
    const distance = Math.min(hiddenHeight + spacing.xxl, keyboard.height);
    scrollView?.scrollTo({ y: viewport.scrollTop + distance });
  });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', (event) => scrollToInput(event));
    return () => subscription.remove();
  }, []);
}
