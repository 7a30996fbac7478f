import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { FactRow } from '@/components/FactRow';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useAccount } from '@/hooks/useAccount';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

/** Whether the item fits the viewer's vehicle. It opens the vehicle's settings. */
export function VehicleFit({ fitsVehicle }: { fitsVehicle: boolean | null }): ReactNode {
  const t = useTranslation();
  const { formatQuantity } = useFormatters();
  const navigation = useNavigation();
  const { vehicle } = useAccount();
  const chevron = <Icon name="chevron-right" size={18} color="muted" />;

  return (
    <Touchable onPress={() => navigation.navigate('Vehicle')}>
      {vehicle && fitsVehicle !== null ? (
        <FactRow
          icon={fitsVehicle ? 'truck' : 'alert-triangle'}
          tone={fitsVehicle ? 'success' : 'warning'}
          title={t(fitsVehicle ? 'parcelDetail.vehicle.fits' : 'parcelDetail.vehicle.exceeds')}
          detail={[
            t(`common.vehicles.${vehicle.type}`),
            formatQuantity(vehicle.maxLengthCm, 'cm'),
            formatQuantity(vehicle.maxVolumeM3, 'm³'),
            formatQuantity(vehicle.maxLoadKg, 'kg'),
          ].join(' · ')}
        >
          {chevron}
        </FactRow>
      ) : (
        <FactRow
          icon="truck"
          title={t('parcelDetail.vehicle.unknown')}
          detail={t('parcelDetail.vehicle.add')}
        >
          {chevron}
        </FactRow>
      )}
    </Touchable>
  );
}
