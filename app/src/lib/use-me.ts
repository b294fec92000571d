import type { AccountView } from '@kennel/domain/accounts/views';
import type { AccountUpdate } from '@kennel/domain/accounts/schemas';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { MutationMeta, UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { readJson } from './api.ts';
import { useApi } from './session-context.ts';

export const ME_QUERY_KEY = ['me'];

export const MeContext = createContext<AccountView | undefined>(undefined);

/** The signed-in account. Signed-in routes render only once it has loaded. */
export function useMe(): AccountView {
  const me = use(MeContext);
  if (!me) throw new Error('useMe requires a signed-in route');
  return me;
}

export function useMeQuery(): UseQueryResult<AccountView> {
  const api = useApi();
  return useQuery({ queryKey: ME_QUERY_KEY, queryFn: () => readJson(api.me.$get()) });
}

export function useUpdateMeMutation(
  meta?: MutationMeta,
): UseMutationResult<AccountView, Error, AccountUpdate> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta,
    // Each response holds the whole account, so updates must complete in order.
    scope: { id: 'me' },
    mutationFn: (json) => readJson(api.me.$patch({ json })),
    onSuccess: async (me) => {
      await queryClient.cancelQueries({ queryKey: ME_QUERY_KEY, exact: true });
      queryClient.setQueryData(ME_QUERY_KEY, me);
    },
  });
}

interface EditableMe {
  /** Includes a pending update, so that a control changes at once. It reverts on failure. */
  me: AccountView;
  updateMe: ReturnType<typeof useUpdateMeMutation>['mutate'];
}

export function useEditableMe(): EditableMe {
  const me = useMe();
  const { isPending, variables, mutate } = useUpdateMeMutation();
  return { me: isPending ? { ...me, ...variables } : me, updateMe: mutate };
}
