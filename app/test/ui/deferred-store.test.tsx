import { act, renderHook } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { createStore } from 'zustand/vanilla';
import { useDeferredStore } from '@/lib/use-deferred-store.ts';

function renderScoreHook() {
  const store = createStore<Record<string, number>>(() => ({ tambour: 3, sonate: 4 }));
  const onRender = jest.fn();
  const hook = renderHook(
    (dogId: string) => {
      onRender();
      return useDeferredStore(store, (scores) => ({ score: scores[dogId] }));
    },
    { initialProps: 'tambour' },
  );
  return { ...hook, store, onRender };
}

test('a change to the selection is rendered', () => {
  const { store, result } = renderScoreHook();

  act(() => store.setState({ tambour: 5 }));

  expect(result.current).toEqual({ score: 5 });
});

test('a change outside the selection renders nothing', () => {
  const { store, onRender } = renderScoreHook();

  act(() => store.setState({ sonate: 5 }));

  expect(onRender).toHaveBeenCalledTimes(1);
});

test('a recycled row selects from the current state', () => {
  const { store, result, rerender } = renderScoreHook();
  act(() => store.setState({ sonate: 5 }));

  rerender('sonate');

  expect(result.current).toEqual({ score: 5 });
});

test('a change between a render and its commit is not lost', () => {
  const store = createStore(() => ({ score: 3 }));

  const { result } = renderHook(() => {
    useLayoutEffect(() => store.setState({ score: 5 }), []);
    return useDeferredStore(store, ({ score }) => score);
  });

  expect(result.current).toBe(5);
});
