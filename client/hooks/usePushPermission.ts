import { useQuery, useQueryClient } from '@tanstack/react-query';

import { UNCACHED_QUERY } from '@/api/query-meta';
import { useDeviceServices } from '@/platform/device-services';
import type { PushPermission } from '@/platform/push-service';

const QUERY_KEY = ['pushPermission'];

interface PushPermissionControl {
  /** `undefined` until the phone has answered. */
  permission: PushPermission | undefined;
  requestPermission: () => Promise<void>;
}

export function usePushPermission(): PushPermissionControl {
  const { push } = useDeviceServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: push.getPermission,
    networkMode: 'always',
    ...UNCACHED_QUERY,
    // The user may be coming back from the system's Settings.
    refetchOnWindowFocus: 'always',
  });

  async function requestPermission(): Promise<void> {
    queryClient.setQueryData(QUERY_KEY, await push.requestPermission());
  }

  return { permission, requestPermission };
}
