import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { SwitchRow } from '@/components/form/SwitchRow';
import { Notice } from '@/components/Notice';
import { useAccount } from '@/hooks/useAccount';
import { useTranslation } from '@/hooks/useTranslation';
import type { AlertOptions } from './useSaveAlert';

interface AlertSwitchesProps {
  options: AlertOptions;
  onChange: (options: AlertOptions) => void;
}

export function AlertSwitches({ options, onChange }: AlertSwitchesProps): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const { vehicle } = useAccount();
  return (
    <>
      <Card gap="sm">
        <SwitchRow
          label={t('search.vehicle.label')}
          hint={t('search.vehicle.hint')}
          value={options.fitsVehicle}
          onChange={(fitsVehicle) => onChange({ ...options, fitsVehicle })}
        />
        <Divider />
        <SwitchRow
          label={t('alerts.form.visible')}
          hint={t('alerts.form.visibleHint')}
          value={options.isVisibleToSenders}
          onChange={(isVisibleToSenders) => onChange({ ...options, isVisibleToSenders })}
        />
      </Card>
      {!vehicle && (options.fitsVehicle || options.isVisibleToSenders) && (
        <Notice
          icon="truck"
          tone="warning"
          message={t('alerts.form.vehicleMissing')}
          action={{ label: t('search.vehicle.add'), onPress: () => navigation.navigate('Vehicle') }}
        />
      )}
    </>
  );
}
