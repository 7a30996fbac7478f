import { QueryObserver } from '@tanstack/react-query';

import { getParcelQueryKey, listDeliveryDaysQueryKey } from '@api/@tanstack/react-query.gen';
import { createQueryClient } from './query-client';
import { refreshQueries, refreshResources } from './refresh-queries';

it('fetches again a query whose first load began before the refresh', async () => {
  const queryClient = createQueryClient();
  const queryKey = ['status'];
  const queryFn = jest.fn().mockResolvedValueOnce('published').mockResolvedValue('booked');
  const unsubscribe = new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(jest.fn());

  await refreshQueries(queryClient, { queryKey });

  unsubscribe();
  expect(queryClient.getQueryData(queryKey)).toBe('booked');
});

it('resolves once the changed parcel is current, while a list is still loading', async () => {
  const queryClient = createQueryClient();
  const parcelKey = getParcelQueryKey({ path: { parcelId: 'sofa' } });
  const unsubscribeFunctions = [
    { queryKey: parcelKey, queryFn: async () => 'booked' },
    { queryKey: listDeliveryDaysQueryKey(), queryFn: () => new Promise<string>(jest.fn()) },
  ].map((options) =>
    new QueryObserver<string>(queryClient, { ...options, initialData: 'published' }).subscribe(
      jest.fn(),
    ),
  );

  await refreshResources(queryClient, [{ resource: 'parcel', id: 'sofa' }]);

  unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  expect(queryClient.getQueryData(parcelKey)).toBe('booked');
});
