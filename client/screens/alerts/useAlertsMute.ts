import { useQuery } from '@tanstack/react-query';

import { getNotificationSettingsOptions } from '@api/@tanstack/react-query.gen';
import { updateNotificationSettings } from '@api/sdk.gen';
import { useApiMutation } from '@/hooks/useApiMutation';

/** Whether the user has muted alert matches in the notification settings. */
export function useAlertsMute(): { isMuted: boolean; unmuteAlerts: () => void } {
  const mutedGroups = useQuery(getNotificationSettingsOptions()).data?.mutedGroups ?? [];
  const unmuteMutation = useApiMutation({
    changes: ['settings'],
    scope: { id: 'notificationSettings' },
    mutationFn: () =>
      updateNotificationSettings({
        body: { mutedGroups: mutedGroups.filter((group) => group !== 'alerts') },
      }),
  });
  return { isMuted: mutedGroups.includes('alerts'), unmuteAlerts: unmuteMutation.mutate };
}
