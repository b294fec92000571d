import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useDevice } from '@/device/device-context.ts';
import { getErrorMessage } from '@/i18n/error-message.ts';
import { createQueryClient } from './query-client.ts';

/** Gives its children an empty query cache of their own. */
export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const { showToast } = useDevice();
  const [queryClient] = useState(() =>
    createQueryClient((error) => showToast(getErrorMessage(error), 'error')),
  );
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
