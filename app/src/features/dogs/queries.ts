import type { DogGroupInput, DogInput } from '@kennel/domain/dogs/schemas';
import type { DogGroupView, DogView } from '@kennel/domain/dogs/views';
import { sortByName } from '@kennel/domain/text';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { QueryClient, UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { ignoreNotFound } from '@/lib/api-error.ts';
import { readJson } from '@/lib/api.ts';
import { fetchAllPages } from '@/lib/paging.ts';
import { useApi } from '@/lib/session-context.ts';

export const DOGS_KEY = ['dogs'];
export const PACK_KEY = [...DOGS_KEY, 'pack'];
const GROUPS_KEY = [...DOGS_KEY, 'groups'];

/** Replaces an item of a cached list, or removes it, so that the change shows with no refetch. */
function setCachedItem<Item extends { id: string; name: string }>(
  queryClient: QueryClient,
  queryKey: string[],
  id: string,
  item: Item | null,
): void {
  queryClient.setQueryData<Item[]>(queryKey, (items) => {
    const otherItems = items?.filter((other) => other.id !== id);
    return otherItems && item ? sortByName([...otherItems, item]) : otherItems;
  });
  void queryClient.invalidateQueries({ queryKey });
}

/** The whole pack by name: the user's dogs, gone ones included, and those that teammates share. */
export function usePackQuery(): UseQueryResult<DogView[]> {
  const api = useApi();
  return useQuery({
    queryKey: PACK_KEY,
    queryFn: async () =>
      sortByName(
        await fetchAllPages<DogView>((cursor) => readJson(api.dogs.$get({ query: { cursor } }))),
      ),
  });
}

export function useDogQuery(id: string): UseQueryResult<DogView> {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = [...DOGS_KEY, id];
  const dogState = queryClient.getQueryState(queryKey);
  const packState = queryClient.getQueryState<DogView[]>(PACK_KEY);
  const packDog = packState?.data?.find((dog) => dog.id === id);

  function selectNewerCopy(dog: DogView): DogView {
    const dogUpdatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
    return packDog && packState && packState.dataUpdatedAt > dogUpdatedAt ? packDog : dog;
  }

  return useQuery({
    queryKey,
    queryFn: (): Promise<DogView> => readJson(api.dogs[':id'].$get({ param: { id } })),
    // The pack's copy opens a profile at once, also offline. It seeds only a new query: react-query
    // would otherwise restore it after a 404 has dropped the data.
    initialData: dogState ? undefined : packDog,
    initialDataUpdatedAt: packState?.dataUpdatedAt,
    select: selectNewerCopy,
  });
}

export function useSaveDogMutation(id: string): UseMutationResult<DogView, Error, DogInput> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { showsOwnError: true },
    mutationFn: (json) => readJson(api.dogs[':id'].$put({ param: { id }, json })),
    onSuccess: (dog) => {
      queryClient.setQueryData([...DOGS_KEY, id], dog);
      setCachedItem(queryClient, PACK_KEY, id, dog);
    },
  });
}

export function useDeleteDogMutation(id: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => ignoreNotFound(api.dogs[':id'].$delete({ param: { id } })),
    onSuccess: () => {
      setCachedItem(queryClient, PACK_KEY, id, null);
      void queryClient.invalidateQueries({ queryKey: GROUPS_KEY });
    },
  });
}

export function useDogGroupsQuery(): UseQueryResult<DogGroupView[]> {
  const api = useApi();
  return useQuery({
    queryKey: GROUPS_KEY,
    queryFn: async () => sortByName((await readJson(api['dog-groups'].$get())).items),
  });
}

export function useSaveDogGroupMutation(
  id: string,
): UseMutationResult<DogGroupView, Error, DogGroupInput> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { showsOwnError: true },
    mutationFn: (json) => readJson(api['dog-groups'][':id'].$put({ param: { id }, json })),
    onSuccess: (group) => setCachedItem(queryClient, GROUPS_KEY, id, group),
  });
}

export function useDeleteDogGroupMutation(id: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { showsOwnError: true },
    mutationFn: () => ignoreNotFound(api['dog-groups'][':id'].$delete({ param: { id } })),
    onSuccess: () => setCachedItem(queryClient, GROUPS_KEY, id, null),
  });
}
