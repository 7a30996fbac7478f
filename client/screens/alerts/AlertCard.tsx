import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { updateAlert } from '@api/sdk.gen';
import type { Alert } from '@api/types.gen';
import { ActionSheet } from '@/components/ActionMenu';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Toggle } from '@/components/form/SwitchRow';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { TimelineStep } from '@/components/Timeline';
import { Touchable } from '@/components/Touchable';
import { SIZES, SPACING } from '@/constants/layout';
import { useSearch } from '@/contexts/SearchContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useOpenParcelsView } from '@/hooks/useOpenParcelsView';
import { useTranslation } from '@/hooks/useTranslation';
import { formatRoute } from '@/lib/formatters';
import { toRoute } from './alert-route';
import { AlertDays } from './AlertDays';
import { describeMatchCount } from './describe-match-count';
import { useAlertActions } from './useAlertActions';

interface AlertCardProps {
  alert: Alert;
  canAddReturnTrip: boolean;
}

export function AlertCard({ alert, canAddReturnTrip }: AlertCardProps): ReactNode {
  const t = useTranslation();
  const { origin, stops, destination } = alert;
  const updateAlertMutation = useApiMutation({
    changes: ['alert'],
    // Serialized, so that a repeat cannot overwrite a later value of `active`.
    scope: { id: alert.id },
    mutationFn: (active: boolean) =>
      updateAlert({ path: { alertId: alert.id }, body: { ...toRoute(alert), active } }),
  });
  const isActive = updateAlertMutation.isPending ? updateAlertMutation.variables : alert.active;
  const townColor = isActive ? 'text' : 'muted';

  return (
    <Card style={styles.card}>
      <Row gap="md" align="flex-start">
        <Column grow>
          <TimelineStep
            marker={isActive ? 'ring' : 'upcoming'}
            line={isActive ? 'solid' : 'upcoming'}
          >
            <AppText variant="subheading" color={townColor}>
              {origin.label}
            </AppText>
            {stops.length > 0 && (
              <AppText variant="small" color="muted">
                {t('search.via', { towns: stops.map(({ label }) => label).join(', ') })}
              </AppText>
            )}
          </TimelineStep>
          <TimelineStep marker={isActive ? 'dot' : 'upcoming'}>
            <AppText variant="subheading" color={townColor}>
              {destination.label}
            </AppText>
          </TimelineStep>
        </Column>
        <Column gap="xs" align="flex-end">
          <Toggle
            label={t('alerts.toggle', { route: formatRoute(origin.label, destination.label) })}
            value={isActive}
            onChange={updateAlertMutation.mutate}
          />
          {!isActive && (
            <AppText variant="caption" color="muted">
              {t('alerts.paused')}
            </AppText>
          )}
        </Column>
      </Row>
      <Row wrap gap="sm" justify="space-between">
        <AlertDays alert={alert} />
        <AppText variant="small" color="muted">
          {t('alerts.corridor', { km: alert.corridorKm })}
        </AppText>
      </Row>
      {(alert.fitsVehicle || alert.isVisibleToSenders) && (
        <Row wrap gap="xs">
          {alert.fitsVehicle && <Badge icon="truck" label={t('search.vehicle.label')} />}
          {alert.isVisibleToSenders && <Badge icon="eye" label={t('alerts.visible')} />}
        </Row>
      )}
      <AlertCardFooter alert={alert} canAddReturnTrip={canAddReturnTrip} />
    </Card>
  );
}

function AlertCardFooter({ alert, canAddReturnTrip }: AlertCardProps): ReactNode {
  const t = useTranslation();
  const { updateSearch } = useSearch();
  const openResultList = useOpenParcelsView('find');
  const actions = useAlertActions(alert, canAddReturnTrip);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function openMatches(): void {
    const { date, fitsVehicle } = alert;
    // With the alert's filters and no other, the list has the number of parcels that the card states.
    updateSearch({
      area: { kind: 'route', route: toRoute(alert) },
      sizeClasses: [],
      date,
      fitsVehicle,
    });
    openResultList();
  }

  return (
    <Column>
      <Divider />
      <Row style={styles.footer}>
        <Touchable onPress={openMatches} style={styles.matches}>
          <AppText variant="label" color="accent">
            {describeMatchCount(alert.matchCount, t)}
          </AppText>
          <Icon name="chevron-right" size={18} color="accent" />
        </Touchable>
        <IconButton
          icon="more-horizontal"
          label={t('alerts.actions', {
            route: formatRoute(alert.origin.label, alert.destination.label),
          })}
          onPress={() => setIsMenuOpen(true)}
        />
      </Row>
      {isMenuOpen && (
        <ActionSheet
          title={formatRoute(alert.origin.label, alert.destination.label)}
          actions={actions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, paddingBottom: 0 },
  footer: { marginRight: -SPACING.sm },
  matches: {
    flex: 1,
    minHeight: SIZES.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
