import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { BottomSheet } from './bottom-sheet.tsx';
import { QueryFallback } from './query-view.tsx';

interface Props<Data> {
  query: UseQueryResult<Data>;
  title: string;
  onClose: () => void;
  children: (data: Data) => ReactNode;
}

/** `QueryView` for `children` that render a sheet: the other states get a sheet too. */
export function QuerySheet<Data>({ query, title, onClose, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <BottomSheet visible title={title} onClose={onClose}>
      <QueryFallback query={query} />
    </BottomSheet>
  );
}
