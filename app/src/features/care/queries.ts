import type { Day } from '@kennel/domain/calendar';
import type { CareInput } from '@kennel/domain/care/schemas';
import type {
  CareEntryView,
  CareReminderView,
  CareSuggestionView,
} from '@kennel/domain/care/views';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { DOGS_KEY } from '@/features/dogs/queries.ts';
import { NOTIFICATIONS_KEY } from '@/features/notifications/queries.ts';
import { ignoreNotFound } from '@/lib/api-error.ts';
import { readJson } from '@/lib/api.ts';
import { fetchAllPages, usePagedQuery, type PagedQuery } from '@/lib/paging.ts';
import { getSeedOptions } from '@/lib/seed-query.ts';
import { useApi } from '@/lib/session-context.ts';

export const CARE_KEY = ['care'];
const LATEST_CARE_KEY = [...CARE_KEY, 'latest'];

// A write can also rest a dog and clear a reminder from the inbox.
const AFFECTED_KEYS = [CARE_KEY, DOGS_KEY, NOTIFICATIONS_KEY];

export function getEntryKey(id: string): string[] {
  return ['care-entry', id];
}

function useRefreshCare(): () => void {
  const queryClient = useQueryClient();
  return () =>
    AFFECTED_KEYS.forEach((queryKey) => void queryClient.invalidateQueries({ queryKey }));
}

/** Every open reminder, in date order. */
export function useRemindersQuery(): UseQueryResult<CareReminderView[]> {
  const api = useApi();
  return useQuery({
    queryKey: [...CARE_KEY, 'reminders'],
    queryFn: () =>
      fetchAllPages<CareReminderView>((cursor) =>
        readJson(api['care-reminders'].$get({ query: { cursor } })),
      ),
  });
}

/** Seeds each dog's log with what a vet asks for: the last time of each treatment. */
export function useLatestCareQuery(): UseQueryResult<CareEntryView[]> {
  const api = useApi();
  return useQuery({
    queryKey: LATEST_CARE_KEY,
    queryFn: async () => (await readJson(api['latest-care'].$get())).items,
  });
}

/** The log of a dog, or of the kennel when `dogId` is undefined. */
export function useCareLogQuery(dogId?: string): PagedQuery<CareEntryView> {
  const api = useApi();
  const queryClient = useQueryClient();
  return usePagedQuery<CareEntryView>({
    ...getSeedOptions(queryClient, [...CARE_KEY, 'log', dogId ?? 'kennel'], () => {
      const latestEntries = queryClient.getQueryData<CareEntryView[]>(LATEST_CARE_KEY) ?? [];
      const items = latestEntries.filter(({ dogIds }) => dogId && dogIds?.includes(dogId));
      return items.length > 0 ? { pages: [{ items, next: null }], pageParams: [null] } : undefined;
    }),
    fetchPage: (cursor) =>
      dogId
        ? readJson(api.dogs[':id'].care.$get({ param: { id: dogId }, query: { cursor } }))
        : readJson(api.kennel.care.$get({ query: { cursor } })),
  });
}

export function useCareSuggestionsQuery(): UseQueryResult<CareSuggestionView[]> {
  const api = useApi();
  return useQuery({
    queryKey: [...CARE_KEY, 'suggestions'],
    queryFn: async () => (await readJson(api['care-suggestions'].$get())).items,
  });
}

export function useCareEntryQuery(id: string): UseQueryResult<CareEntryView> {
  const api = useApi();
  return useQuery({
    queryKey: getEntryKey(id),
    queryFn: () => readJson(api.care[':id'].$get({ param: { id } })),
    meta: { isTransient: true },
  });
}

export function useSaveCareMutation(
  id: string,
): UseMutationResult<CareEntryView, Error, CareInput> {
  const api = useApi();
  return useMutation({
    meta: { showsOwnError: true },
    mutationFn: (json) => readJson(api.care[':id'].$put({ param: { id }, json })),
    onSuccess: useRefreshCare(),
  });
}

export function useDeleteCareMutation(id: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  return useMutation({
    meta: { showsOwnError: true },
    mutationFn: () => ignoreNotFound(api.care[':id'].$delete({ param: { id } })),
    onSuccess: useRefreshCare(),
  });
}

/** Postpones the reminder to a day, or dismisses it when given null. */
export function useMoveReminderMutation(id: string): UseMutationResult<unknown, Error, Day | null> {
  const { reminder } = useApi().care[':id'];
  const param = { id };
  return useMutation({
    mutationFn: (dueOn) =>
      dueOn ? reminder.$put({ param, json: { dueOn } }) : reminder.$delete({ param }),
    onSuccess: useRefreshCare(),
  });
}
