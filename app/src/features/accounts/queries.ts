import type {
  Credentials,
  PasswordChangeInput,
  PasswordResetInput,
  SignUpInput,
} from '@kennel/domain/accounts/schemas';
import type { AccountView, OperatorView, TokenPair } from '@kennel/domain/accounts/views';
import { isTimeZone } from '@kennel/domain/calendar';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useDevice } from '@/device/device-context.ts';
import { ApiError, isRetryableError } from '@/lib/api-error.ts';
import { type ApiClient, readJson } from '@/lib/api.ts';
import { useAppServices } from '@/lib/app-services.ts';
import { useApi, useSession } from '@/lib/session-context.ts';
import { ME_QUERY_KEY } from '@/lib/use-me.ts';

type Mutation<Input, Result = unknown> = UseMutationResult<Result, Error, Input>;

const FORM_META = { showsOwnError: true };

export function useOperatorQuery(): UseQueryResult<OperatorView> {
  const { publicApi } = useAppServices().sessionManager;
  return useQuery({ queryKey: ['operator'], queryFn: () => readJson(publicApi.operator.$get()) });
}

export function useSignInMutation(): Mutation<Credentials> {
  const { publicApi, startSession } = useAppServices().sessionManager;
  return useMutation({
    meta: FORM_META,
    mutationFn: (json) => readJson(publicApi.auth['sign-in'].$post({ json })).then(startSession),
  });
}

/** The address may be taken by an earlier attempt whose response was lost. Signing in then works. */
async function signUpOrSignIn({ auth }: ApiClient, json: SignUpInput): Promise<TokenPair> {
  try {
    return await readJson(auth['sign-up'].$post({ json }));
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'email_taken')) throw error;
    return readJson(auth['sign-in'].$post({ json })).catch((signInError: unknown) => {
      throw isRetryableError(signInError) ? signInError : error;
    });
  }
}

export function useSignUpMutation(): Mutation<Credentials> {
  const { sessionManager, languageStore } = useAppServices();
  const { publicApi, startSession } = sessionManager;
  const { getTimeZone } = useDevice();
  return useMutation({
    meta: FORM_META,
    mutationFn: (credentials) => {
      const { language } = languageStore.getState();
      // Android can report an offset such as `GMT+01:00`, which must not block the sign-up.
      const deviceTimeZone = getTimeZone();
      const timeZone = deviceTimeZone && isTimeZone(deviceTimeZone) ? deviceTimeZone : undefined;
      return signUpOrSignIn(publicApi, { ...credentials, language, timeZone }).then(startSession);
    },
  });
}

export function useRequestResetCodeMutation(): Mutation<{ email: string }> {
  const { publicApi } = useAppServices().sessionManager;
  return useMutation({
    meta: FORM_META,
    mutationFn: (json) => publicApi.auth['password-reset'].code.$post({ json }),
  });
}

export function useResetPasswordMutation(): Mutation<PasswordResetInput> {
  const { publicApi, startSession } = useAppServices().sessionManager;
  return useMutation({
    meta: FORM_META,
    mutationFn: (json) =>
      readJson(publicApi.auth['password-reset'].$post({ json })).then(startSession),
  });
}

export function useChangePasswordMutation(): Mutation<PasswordChangeInput> {
  const api = useApi();
  return useMutation({ meta: FORM_META, mutationFn: (json) => api.me.password.$post({ json }) });
}

export function useRequestEmailChangeMutation(): Mutation<Credentials> {
  const api = useApi();
  return useMutation({ meta: FORM_META, mutationFn: (json) => api.me.email.$post({ json }) });
}

export function useResendEmailCodeMutation(): Mutation<void> {
  const api = useApi();
  return useMutation({ meta: FORM_META, mutationFn: () => api.me.email.code.$post() });
}

export function useConfirmEmailMutation(): Mutation<{ code: string }, AccountView> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta: FORM_META,
    mutationFn: (json) => readJson(api.me.email.confirmation.$post({ json })),
    onSuccess: (me) => queryClient.setQueryData(ME_QUERY_KEY, me),
  });
}

export function useSignOutMutation(): Mutation<void> {
  const session = useSession();
  return useMutation({ mutationFn: () => session.signOut() });
}
