import type { Credentials } from '@kennel/domain/accounts/schemas';
import { useCallback, useEffect, useState } from 'react';
import { ApiError, isRetryableError } from '@/lib/api-error.ts';
import { submitForm, type SchemaForm } from '@/ui/form/use-schema-form.ts';

const RETRY_DELAY_MS = 5000;

interface RetryingSubmit {
  submit: (credentials: Credentials) => Promise<void>;
  isUnavailable: boolean;
}

function isUnavailableError(error: unknown): boolean {
  return error instanceof ApiError && error.code !== 'rate_limited' && isRetryableError(error);
}

/** Submits `form` again while the API is unreachable, until it responds or the user edits a field. */
export function useRetryingSubmit(
  form: SchemaForm<Credentials, Credentials>,
  sendCredentials: (credentials: Credentials) => Promise<unknown>,
): RetryingSubmit {
  const [failureCount, setFailureCount] = useState(0);

  const submit = useCallback(
    async (credentials: Credentials) => {
      try {
        await sendCredentials(credentials);
      } catch (error) {
        const isUnavailable = isUnavailableError(error);
        setFailureCount((count) => (isUnavailable ? count + 1 : 0));
        if (!isUnavailable) throw error;
      }
    },
    [sendCredentials],
  );

  const { isSubmitting } = form.formState;
  useEffect(() => {
    if (failureCount === 0 || isSubmitting) return;
    const timeout = setTimeout(() => void submitForm(form, submit), RETRY_DELAY_MS);
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: ({ type }) => type === 'change' && setFailureCount(0),
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [failureCount, isSubmitting, form, submit]);

  return { submit, isUnavailable: failureCount > 0 };
}
