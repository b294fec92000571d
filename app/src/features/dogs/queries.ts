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

/** Replaces the items of `ids` in a cached list, so that the change shows before the refetch. */
function replaceCachedItems<Item extends { id: string; name: string }>(
  queryClient: QueryClient,
  queryKey: string[],
  ids: string[],
  newItems: Item[],
): void {
  queryClient.setQueryData<Item[]>(
    queryKey,
    (items) => items && sortByName([...items.filter(({ id }) => !ids.includes(id)), ...newItems]),
  );
  void queryClient.invalidateQueries({ queryKey });
}

function cacheDogs(queryClient: QueryClient, dogs: DogView[]): void {
  const ids = dogs.map(({ id }) => id);
  for (const dog of dogs) queryClient.setQueryData([...DOGS_KEY, dog.id], dog);
  replaceCachedItems(queryClient, PACK_KEY, ids, dogs);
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
    onSuccess: (dog) => cacheDogs(queryClient, [dog]),
  });
}

interface StatusChange extends Pick<DogInput, 'status' | 'restingUntil'> {
  dogs: DogView[];
}

export function useChangeStatusMutation(): UseMutationResult<DogView[], Error, StatusChange> {
  const route = useApi().dogs[':id'];
  const queryClient = useQueryClient();
  return useMutation({
    meta: { showsOwnError: true },
    mutationFn: ({ dogs, status, restingUntil }) =>
      Promise.all(
        dogs.map(({ id, name, sex }) =>
          readJson(route.$put({ param: { id }, json: { name, sex, status, restingUntil } })),
        ),
      ),
    onSuccess: (dogs) => cacheDogs(queryClient, dogs),
    // Some of the requests may have succeeded.
    onError: () => void queryClient.invalidateQueries({ queryKey: DOGS_KEY }),
  });
}

export function useDeleteDogMutation(id: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => ignoreNotFound(api.dogs[':id'].$delete({ param: { id } })),
    onSuccess: () => {
      replaceCachedItems(queryClient, PACK_KEY, [id], []);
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
    onSuccess: (group) => replaceCachedItems(queryClient, GROUPS_KEY, [id], [group]),
  });
}

export function useDeleteDogGroupMutation(id: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    meta: { showsOwnError: true },
    mutationFn: () => ignoreNotFound(api['dog-groups'][':id'].$delete({ param: { id } })),
    onSuccess: () => replaceCachedItems(queryClient, GROUPS_KEY, [id], []),
  });
}
