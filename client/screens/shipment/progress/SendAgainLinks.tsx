import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Shipment } from '@api/types.gen';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useTranslation } from '@/hooks/useTranslation';

/** Links a cancelled shipment to its published copy, and a completed one to a similar parcel. */
export function SendAgainLinks({ shipment }: { shipment: Shipment }): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const { id, status, copyParcelId } = shipment;
  if (copyParcelId) {
    const openCopy = (): void =>
      navigation.dispatch(StackActions.push('Shipment', { parcelId: copyParcelId }));
    return (
      <Notice
        icon="repeat"
        message={t('shipments.postedAgain')}
        action={{ label: t('shipments.openCopy'), onPress: openCopy }}
      />
    );
  }
  return (
    (status === 'completed' || status === 'paid_out') && (
      <Button
        variant="outline"
        icon="copy"
        label={t('shipments.sendSimilar')}
        onPress={() => navigation.navigate('PostParcel', { source: 'similar', id })}
      />
    )
  );
}
