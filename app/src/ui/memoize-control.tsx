import { memo, type FunctionComponent } from 'react';
import useLatestCallback from 'use-latest-callback';

/** `memo` for a tappable control: a new `onPress` function alone does not render it again. */
export function memoizeControl<Props extends { onPress: () => unknown }>(
  Control: FunctionComponent<Props>,
): FunctionComponent<Props> {
  const MemoizedControl = memo(Control);
  return function ControlWithStableHandler(props) {
    return <MemoizedControl {...props} onPress={useLatestCallback(props.onPress)} />;
  };
}
