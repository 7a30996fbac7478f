import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Vehicle } from '@api/types.gen';
import { OptionCard } from '@/components/form/OptionCard';
import { TextField } from '@/components/form/TextField';
import { SectionHeading } from '@/components/Headings';
import { Column, Row } from '@/components/Stack';
import { WrappingCell } from '@/components/WrappingCell';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { toVehicleValues, type VehicleFormState } from './useVehicleForm';
import { VehicleArtwork } from './VehicleArtwork';

export const LIMIT_FIELDS = [
  { name: 'maxLengthCm', unit: 'cm', inputMode: 'numeric' },
  { name: 'maxVolumeM3', unit: 'm³', inputMode: 'decimal' },
  { name: 'maxLoadKg', unit: 'kg', inputMode: 'numeric' },
] as const;

interface VehicleFieldsProps {
  form: VehicleFormState;
  defaultVehicles: Vehicle[];
}

/** Choosing a type fills in its usual limits, which the driver can then edit. */
export function VehicleFields({ form, defaultVehicles }: VehicleFieldsProps): ReactNode {
  const t = useTranslation();
  const formatters = useFormatters();
  const { fontScale } = useWindowDimensions();
  const selectedType = useWatch({ control: form.control, name: 'type' });

  function selectVehicle(vehicle: Vehicle | null): void {
    if (vehicle?.type !== selectedType) {
      const { model, color, plate } = form.getValues();
      form.reset(
        { ...toVehicleValues(vehicle, formatters), model, color, plate },
        { keepDefaultValues: true, keepDirtyValues: false },
      );
    }
  }

  return (
    <>
      <Row wrap gap="sm" align="stretch" role="radiogroup">
        {defaultVehicles.map((vehicle) => (
          <OptionCard
            key={vehicle.type}
            artwork={<VehicleArtwork type={vehicle.type} />}
            label={t(`common.vehicles.${vehicle.type}`)}
            isSelected={selectedType === vehicle.type}
            onPress={() => selectVehicle(vehicle)}
            style={[styles.vehicleOption, { flexBasis: 136 * Math.max(1, fontScale) }]}
          />
        ))}
        <OptionCard
          icon="slash"
          label={t('account.vehicle.none')}
          isSelected={selectedType === 'none'}
          onPress={() => selectVehicle(null)}
          style={styles.fullWidthOption}
        />
      </Row>
      {selectedType !== 'none' && (
        <Column gap="md">
          <SectionHeading
            title={t('account.vehicle.limits')}
            hint={t('account.vehicle.limitsHint')}
          />
          <Row wrap gap="sm" align="flex-start">
            {LIMIT_FIELDS.map((field) => (
              <WrappingCell key={field.name} minWidth={88}>
                <TextField
                  {...field}
                  control={form.control}
                  label={t(`account.vehicle.${field.name}`)}
                  returnKeyType="done"
                />
              </WrappingCell>
            ))}
          </Row>
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  vehicleOption: {
    flexGrow: 1,
    flexDirection: 'column',
    alignItems: 'flex-start',
    gap: SPACING.sm,
  },
  fullWidthOption: { width: '100%' },
});
