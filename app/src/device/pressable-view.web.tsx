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
    if (event.target !== event.currentTarget || !['Enter', ' '].includes(event.key)) return;
    // Otherwise a `button` element would also fire a click, and the space bar would scroll.
    event.preventDefault();
    if (!event.repeat) handlePress(event);
  }

  const browserProps = { dataSet: DATA_ATTRIBUTES, onClick: handlePress, onKeyDown: handleKeyDown };
  return (
    <View aria-disabled={disabled} tabIndex={disabled ? -1 : 0} {...props} {...browserProps} />
  );
}
