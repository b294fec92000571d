import { MutationObserver } from '@tanstack/react-query';
import { createQueryClient } from '@/lib/query-client.ts';

const QUERY_KEY = ['dogs'];

test('a failed write invalidates the queries', async () => {
  const queryClient = createQueryClient(jest.fn());
  queryClient.setQueryData(QUERY_KEY, []);
  const mutation = new MutationObserver(queryClient, {
    mutationFn: () => Promise.reject(new Error('Connection lost')),
  });

  await expect(mutation.mutate()).rejects.toThrow('Connection lost');

  expect(queryClient.getQueryState(QUERY_KEY).isInvalidated).toBe(true);
});

test('a write does not invalidate the query that it has updated', async () => {
  const queryClient = createQueryClient(jest.fn());
  const mutation = new MutationObserver(queryClient, {
    mutationFn: async () => ['Tambour'],
    onSuccess: (names) => queryClient.setQueryData(QUERY_KEY, names),
  });

  await mutation.mutate();

  expect(queryClient.getQueryState(QUERY_KEY).isInvalidated).toBe(false);
});
