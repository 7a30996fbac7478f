import { useQuery, useQueryClient } from '@tanstack/react-query';

import { getDriverPositionOptions } from '@api/@tanstack/react-query.gen';
import type { Arrival } from '@api/types.gen';
import { UNCACHED_QUERY } from '@/api/query-meta';
import { useSocketEvent } from '@/hooks/useSocketEvent';

/** The driver's approach, kept current by the socket. It is never stored on the phone. */
export function useArrival(parcelId: string, isEnabled: boolean): Arrival | undefined {
  const queryClient = useQueryClient();
  const options = getDriverPositionOptions({ path: { parcelId } });
  const { data } = useQuery({ ...options, ...UNCACHED_QUERY, enabled: isEnabled });

  useSocketEvent('driver.position', async (state) => {
    if (state.parcelId === parcelId) {
      // A request that is still in flight would overwrite the frame with an older state.
      await queryClient.cancelQueries({ queryKey: options.queryKey });
      queryClient.setQueryData(options.queryKey, state);
    }
  });

  return (isEnabled && data?.arrival) || undefined;
}
