import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getNotificationSettingsOptions } from '@api/@tanstack/react-query.gen';
import { NotificationGroupSchema } from '@api/schemas.gen';
import { updateNotificationSettings } from '@api/sdk.gen';
import type { NotificationGroup, NotificationSettings } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { SwitchRow } from '@/components/form/SwitchRow';
import { ListCard } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { PushPermissionNotice } from '@/components/notifications/PushPermissionNotice';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useTranslation } from '@/hooks/useTranslation';

export function NotificationSettingsScreen(): ReactNode {
  const t = useTranslation();
  const query = useQuery(getNotificationSettingsOptions());
  return (
    <Screen header={<ScreenHeader title={t('notifications.title')} />}>
      <QueryView query={query}>
        {(settings) => (
          <ScreenBody>
            <PushPermissionNotice reason="settings" />
            <AppText color="muted">{t('notifications.intro')}</AppText>
            <GroupSwitches settings={settings} />
            <Notice icon="mail" tone="neutral" message={t('notifications.mailNote')} />
          </ScreenBody>
        )}
      </QueryView>
    </Screen>
  );
}

function GroupSwitches({ settings }: { settings: NotificationSettings }): ReactNode {
  const t = useTranslation();
  const updateSettingsMutation = useApiMutation({
    changes: ['settings'],
    mutationFn: (body: NotificationSettings) => updateNotificationSettings({ body }),
    // Saves are serialized, so that the last switch pressed is the last to reach the server.
    scope: { id: 'notificationSettings' },
  });
  // A switch moves at once, and moves back if the save fails.
  const { mutedGroups } = updateSettingsMutation.isPending
    ? updateSettingsMutation.variables
    : settings;

  function switchGroup(group: NotificationGroup, isEnabled: boolean): void {
    const otherGroups = mutedGroups.filter((mutedGroup) => mutedGroup !== group);
    updateSettingsMutation.mutate({
      mutedGroups: isEnabled ? otherGroups : [...otherGroups, group],
    });
  }

  return (
    <ListCard>
      {NotificationGroupSchema.enum.map((group) => (
        <SwitchRow
          key={group}
          label={t(`notifications.groups.${group}.label`)}
          hint={t(`notifications.groups.${group}.hint`)}
          value={!mutedGroups.includes(group)}
          onChange={(isEnabled) => switchGroup(group, isEnabled)}
        />
      ))}
    </ListCard>
  );
}
