import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/useTranslation';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';
import { DistanceStepper } from './DistanceStepper';
import { StopFields } from './StopFields';
import { TownField } from './TownField';
import type { RouteForm } from './useRouteForm';

const CORRIDOR_STEPS_KM = [1, 2, 5, 10, 15, 20, 25, 30, 40, 50];

export function RouteFields({ form: { control } }: { form: RouteForm }): ReactNode {
  const t = useTranslation();
  const origin = useController({ control, name: 'origin' });
  const destination = useController({ control, name: 'destination' });
  const stops = useController({ control, name: 'stops' });
  const corridor = useController({ control, name: 'corridorKm' });

  function swapEnds(): void {
    origin.field.onChange(destination.field.value);
    destination.field.onChange(origin.field.value);
    stops.field.onChange([...stops.field.value].reverse());
  }

  return (
    <Column gap="md">
      <Row gap="sm">
        <Column grow gap="md">
          <TownField
            label={t('search.form.origin')}
            value={origin.field.value}
            error={origin.fieldState.error?.message}
            onChange={origin.field.onChange}
          />
          <TownField
            label={t('search.form.destination')}
            value={destination.field.value}
            error={destination.fieldState.error?.message}
            onChange={destination.field.onChange}
          />
        </Column>
        <Column style={styles.swapButton}>
          <IconButton
            icon="repeat"
            variant="tinted"
            label={t('search.form.swap')}
            onPress={swapEnds}
          />
        </Column>
      </Row>
      <StopFields stops={stops.field.value} onChange={stops.field.onChange} />
      <DistanceStepper
        label={t('search.form.corridor')}
        hint={t('search.form.corridorHint')}
        stepsKm={CORRIDOR_STEPS_KM}
        valueKm={corridor.field.value}
        onChange={corridor.field.onChange}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  // The margin offsets the first label, which centres the button between the two boxes.
  swapButton: { marginTop: SPACING.xxl, transform: [{ rotate: '90deg' }] },
});
