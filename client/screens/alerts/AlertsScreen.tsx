import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { listAlertsOptions } from '@api/@tanstack/react-query.gen';
import type { Alert } from '@api/types.gen';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { PushPermissionNotice } from '@/components/notifications/PushPermissionNotice';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { TabHeader } from '@/components/ScreenHeader';
import { hasSameWaypoints } from '@/domain/search';
import { useTranslation } from '@/hooks/useTranslation';
import { createReturnRoute } from './alert-route';
import { AlertCard } from './AlertCard';
import { useAlertsMute } from './useAlertsMute';

/** The server enforces this; the screen only says so before the user fills in a form. */
const MAX_ALERT_COUNT = 20;

export function AlertsScreen(): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  // Match counts change with no socket event, so stale ones reload on each focus.
  const query = useQuery({ ...listAlertsOptions(), subscribed: useIsFocused() });
  const { isMuted, unmuteAlerts } = useAlertsMute();
  const alertCount = query.data?.items.length ?? 0;
  const isLimitReached = alertCount >= MAX_ALERT_COUNT;

  function openForm(): void {
    navigation.navigate('AlertForm');
  }

  const newButton = alertCount > 0 && (
    <Button
      isCompact
      icon="plus"
      label={t('alerts.new')}
      disabled={isLimitReached}
      onPress={openForm}
    />
  );
  return (
    <Screen
      header={<TabHeader title={t('common.tabs.Alerts')} action={newButton} />}
      offlineHint={t('common.offline.cached')}
    >
      <QueryView query={query}>
        {({ items: alerts }) => (
          <ScreenBody onRefresh={query.refetch}>
            <PushPermissionNotice reason="alerts" />
            {isMuted && (
              <Notice
                icon="bell-off"
                tone="warning"
                title={t('alerts.muted.title')}
                message={t('alerts.muted.message')}
                action={{ label: t('alerts.muted.action'), onPress: unmuteAlerts }}
              />
            )}
            {isLimitReached && (
              <Notice
                icon="info"
                title={t('alerts.limit.title', { count: MAX_ALERT_COUNT })}
                message={t('alerts.limit.message')}
              />
            )}
            {alerts.map((alert) => (
              <AlertCard
                key={alert.id}
                alert={alert}
                canAddReturnTrip={!isLimitReached && !hasReturnTrip(alert, alerts)}
              />
            ))}
            {alerts.length === 0 && (
              <EmptyState
                illustration="alerts"
                title={t('alerts.empty.title')}
                message={t('alerts.empty.message')}
              >
                <Button icon="bell" label={t('alerts.create')} onPress={openForm} />
              </EmptyState>
            )}
          </ScreenBody>
        )}
      </QueryView>
    </Screen>
  );
}

function hasReturnTrip(alert: Alert, alerts: Alert[]): boolean {
  return alerts.some((otherAlert) => hasSameWaypoints(otherAlert, createReturnRoute(alert)));
}
