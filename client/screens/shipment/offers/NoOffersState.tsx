import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Shipment } from '@api/types.gen';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useTranslation } from '@/hooks/useTranslation';
import { DriversToInvite } from '../../invitations/DriversToInvite';

export function NoOffersState({
  shipment: { id, allowedActions },
}: {
  shipment: Shipment;
}): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  if (allowedActions.includes('choose_new_dates')) {
    return (
      <EmptyState
        illustration="parcels"
        title={t('shipment.offers.windowEndedTitle')}
        message={t('shipment.offers.windowEndedMessage')}
      >
        <Button
          icon="calendar"
          label={t('shipment.offers.chooseNewDates')}
          onPress={() => navigation.navigate('PostParcel', { source: 'new_dates', id })}
        />
      </EmptyState>
    );
  }
  const waitingState = (
    <EmptyState
      illustration="deliveries"
      title={t('shipment.offers.emptyTitle')}
      message={t('shipment.offers.emptyMessage')}
    >
      {allowedActions.includes('edit') && (
        <Button
          variant="outline"
          icon="edit-2"
          label={t('shipment.menu.edit')}
          onPress={() => navigation.navigate('PostParcel', { source: 'edit', id })}
        />
      )}
    </EmptyState>
  );
  return <DriversToInvite parcelId={id} emptyState={waitingState} />;
}
