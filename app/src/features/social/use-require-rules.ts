import type { AccountView } from '@kennel/domain/accounts/views';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { isRetryableError } from '@/lib/api-error.ts';
import { useApi } from '@/lib/session-context.ts';
import { ME_QUERY_KEY, useMe } from '@/lib/use-me.ts';
import { useConfirm } from '@/ui/use-confirm.tsx';

export const COMMUNITY_RULES = ['respect', 'law', 'privacy', 'spam'] as const;

function useAcceptRules(): () => void {
  const api = useApi();
  const queryClient = useQueryClient();

  function markAccepted(): void {
    queryClient.setQueryData<AccountView>(
      ME_QUERY_KEY,
      (me) => me && { ...me, rulesAccepted: true },
    );
  }

  // An outing can be published offline, so the acceptance waits for the network.
  return useMutation({
    meta: { showsOwnError: true },
    networkMode: 'online',
    retry: (_failureCount, error) => isRetryableError(error),
    mutationFn: () => api.me['rules-acceptance'].$put(),
    onMutate: markAccepted,
    onSuccess: markAccepted,
  }).mutate;
}

/** Returns a function that shows the community rules unless accepted, and resolves to the answer. */
export function useRequireRules(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { rulesAccepted } = useMe();
  const confirm = useConfirm();
  const acceptRules = useAcceptRules();

  return async () => {
    if (rulesAccepted) return true;
    const rules = COMMUNITY_RULES.map((rule) => `• ${t(`social.rules.items.${rule}`)}`);
    const isAccepted = await confirm({
      title: t('social.rules.title'),
      message: [...rules, t('social.rules.enforcement')].join('\n\n'),
      confirmLabel: t('social.rules.accept'),
    });
    if (isAccepted) acceptRules();
    return isAccepted;
  };
}
