import { QueryObserver } from '@tanstack/react-query';

import { createQueryClient } from '@/api/query-client';
import { refreshQueries } from './refresh-queries';

it('fetches again a query whose first load began before the refresh', async () => {
  const queryClient = createQueryClient();
  const queryKey = ['status'];
  const queryFn = jest.fn().mockResolvedValueOnce('published').mockResolvedValue('booked');
  const unsubscribe = new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(jest.fn());

  await refreshQueries(queryClient, { queryKey });

  unsubscribe();
  expect(queryClient.getQueryData(queryKey)).toBe('booked');
});
