import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { ConfirmDialog, type ConfirmOptions } from './confirm-dialog.tsx';

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm | null>(null);

/** Has its own portal host, so that the content of a sheet can call `useConfirm` too. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const confirm = useCallback<Confirm>(
    (options) => new Promise((resolve) => setRequest({ options, resolve })),
    [],
  );

  function handleAnswer(isConfirmed: boolean): void {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      <Portal.Host>
        {children}
        {request && <ConfirmDialog {...request.options} onAnswer={handleAnswer} />}
      </Portal.Host>
    </ConfirmContext>
  );
}

/** Returns a function that asks a question in a dialog and resolves to the answer. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmProvider');
  return confirm;
}
