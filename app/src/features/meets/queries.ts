import type { MeetInput, MeetPeriod, MeetReplyInput } from '@kennel/domain/meets/schemas';
import type { MeetSummary, MeetView } from '@kennel/domain/meets/views';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type {
  MutationMeta,
  UseMutationOptions,
  UseMutationResult,
  UseQueryResult,
} from '@tanstack/react-query';
import { DOGS_KEY } from '@/features/dogs/queries.ts';
import { ignoreNotFound } from '@/lib/api-error.ts';
import { readJson } from '@/lib/api.ts';
import { usePagedQuery, type PagedQuery } from '@/lib/paging.ts';
import { useApi } from '@/lib/session-context.ts';

export const MEETS_KEY = ['meets'];
const MEET_LISTS_KEY = [...MEETS_KEY, 'list'];

type MeetMutation<Input = void> = UseMutationResult<MeetView, Error, Input>;

export function useMeetsQuery(teamId: string, period: MeetPeriod): PagedQuery<MeetSummary> {
  const api = useApi();
  return usePagedQuery<MeetSummary>({
    queryKey: [...MEET_LISTS_KEY, teamId, period],
    fetchPage: (cursor) =>
      readJson(api.teams[':id'].meets.$get({ param: { id: teamId }, query: { period, cursor } })),
  });
}

/** The team's loaded meets, upcoming ones first, for the editor's suggestions. */
export function useRecentMeets(teamId: string): MeetSummary[] {
  const upcomingMeets = useMeetsQuery(teamId, 'upcoming').data ?? [];
  const pastMeets = useMeetsQuery(teamId, 'past').data ?? [];
  return [...upcomingMeets, ...pastMeets];
}

export function useMeetQuery(id: string): UseQueryResult<MeetView> {
  const api = useApi();
  return useQuery({
    queryKey: [...MEETS_KEY, id],
    queryFn: () => readJson(api.meets[':id'].$get({ param: { id } })),
  });
}

function useMeetMutation<Input = void>(
  id: string,
  options: UseMutationOptions<MeetView, Error, Input>,
): MeetMutation<Input> {
  const queryClient = useQueryClient();
  const queryKey = [...MEETS_KEY, id];
  return useMutation({
    ...options,
    onSettled: async (meet) => {
      if (meet) {
        await queryClient.cancelQueries({ queryKey });
        queryClient.setQueryData(queryKey, meet);
      } else {
        // The meet may have been cancelled meanwhile, or the response lost after the write.
        void queryClient.invalidateQueries({ queryKey });
      }
      void queryClient.invalidateQueries({ queryKey: MEET_LISTS_KEY });
    },
  });
}

export function useSaveMeetMutation(id: string): MeetMutation<MeetInput> {
  const api = useApi();
  return useMeetMutation(id, {
    meta: { showsOwnError: true },
    mutationFn: (json) => readJson(api.meets[':id'].$put({ param: { id }, json })),
  });
}

export function useReplyMutation(id: string, meta?: MutationMeta): MeetMutation<MeetReplyInput> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMeetMutation(id, {
    meta,
    mutationFn: (json) => readJson(api.meets[':id'].reply.$put({ param: { id }, json })),
    // The announced dogs are now shared.
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: DOGS_KEY }),
  });
}

export function useCancelMeetMutation(id: string): MeetMutation {
  const api = useApi();
  return useMeetMutation(id, {
    mutationFn: () => readJson(api.meets[':id'].cancellation.$post({ param: { id } })),
  });
}

export function useConvertMeetMutation(id: string): MeetMutation {
  const api = useApi();
  return useMeetMutation(id, {
    mutationFn: () => readJson(api.meets[':id'].conversion.$post({ param: { id } })),
  });
}

export function useDeleteMeetMutation(id: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => ignoreNotFound(api.meets[':id'].$delete({ param: { id } })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: MEET_LISTS_KEY }),
  });
}
