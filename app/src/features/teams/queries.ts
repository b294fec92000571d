import type { TeamSummary } from '@kennel/domain/teams/views';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readJson } from '@/lib/api.ts';
import { useApi } from '@/lib/session-context.ts';

/** The teams that the user has joined. */
export function useTeamsQuery(): UseQueryResult<TeamSummary[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['teams', 'list'],
    queryFn: async () => (await readJson(api.teams.$get())).items,
  });
}
