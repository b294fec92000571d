import type { InvitationView, TeamSummary, TeamView } from '@kennel/domain/teams/views';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readJson } from '@/lib/api.ts';
import { fetchAllPages } from '@/lib/paging.ts';
import { useApi } from '@/lib/session-context.ts';

export const TEAMS_KEY = ['teams'];

/** The teams that the user has joined. */
export function useTeamsQuery(): UseQueryResult<TeamSummary[]> {
  const api = useApi();
  return useQuery({
    queryKey: [...TEAMS_KEY, 'list'],
    queryFn: async () => (await readJson(api.teams.$get())).items,
  });
}

export function useTeamQuery(id: string): UseQueryResult<TeamView> {
  const api = useApi();
  return useQuery({
    queryKey: [...TEAMS_KEY, id],
    queryFn: () => readJson(api.teams[':id'].$get({ param: { id } })),
  });
}

export function useInvitationsQuery(): UseQueryResult<InvitationView[]> {
  const api = useApi();
  return useQuery({
    queryKey: [...TEAMS_KEY, 'invitations'],
    queryFn: () =>
      fetchAllPages<InvitationView>((cursor) =>
        readJson(api['team-invitations'].$get({ query: { cursor } })),
      ),
  });
}
