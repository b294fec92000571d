import { startTransition, useLayoutEffect, useReducer } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { StoreApi } from 'zustand/vanilla';

/**
 * Selects from `store` with a shallow comparison, and renders a change in the background unless
 * `isUrgent` accepts the new state. `useStore` renders every change before the next paint, even
 * under `useDeferredValue`.
 */
export function useDeferredStore<State, Selection>(
  store: StoreApi<State>,
  select: (state: State) => Selection,
  isUrgent?: (state: State) => boolean,
): Selection {
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const selectShallowly = useShallow(select);
  const selection = selectShallowly(store.getState());

  useLayoutEffect(() => {
    function renderIfChanged(state: State): void {
      if (selectShallowly(state) === selection) return;
      if (isUrgent?.(state)) requestRender();
      else startTransition(requestRender);
    }
    // The store can change between a background render and its commit.
    renderIfChanged(store.getState());
    return store.subscribe(renderIfChanged);
  });

  return selection;
}
