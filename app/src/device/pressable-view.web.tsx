import type { KeyboardEvent, ReactNode, SyntheticEvent } from 'react';
import { View } from 'react-native';
import type { PressableViewProps } from './pressable-view.tsx';

/** `index.html` dims these elements while they are `:active`. */
const DATA_ATTRIBUTES = { pressable: '' };

/**
 * The browser's `Pressable` renders again on every hover, focus and press, and ignores the space bar
 * on a checkbox or a radio button.
 */
export function PressableView({ onPress, disabled, ...props }: PressableViewProps): ReactNode {
  function handlePress(event: SyntheticEvent): void {
    event.stopPropagation();
    if (!disabled) onPress();
  }

  function handleKeyDown(event: KeyboardEvent): void {
    // A `button` element turns these keys into a click by itself.
    if (event.target !== event.currentTarget || event.target instanceof HTMLButtonElement) return;
    if (event.key !== 'Enter' && event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) handlePress(event);
  }

  const browserProps = { dataSet: DATA_ATTRIBUTES, onClick: handlePress, onKeyDown: handleKeyDown };
  return (
    <View aria-disabled={disabled} tabIndex={disabled ? -1 : 0} {...props} {...browserProps} />
  );
}
