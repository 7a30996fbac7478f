import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Vehicle } from '@api/types.gen';
import { Button } from '@/components/Button';
import { DateField } from '@/components/form/DateField';
import { Field } from '@/components/form/Field';
import { PickerField } from '@/components/form/PickerField';
import { Headline } from '@/components/Headings';
import { ChoiceGrid } from '@/components/schedule/ChoiceGrid';
import { ScreenBody } from '@/components/ScreenBody';
import { Column, Row } from '@/components/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { formatDuration } from '@/lib/formatters';
import { DepartureField } from './DepartureField';
import { reverseTrip, type Trip } from './trip';
import { TripRouteCard } from './TripRouteCard';

const DETOUR_OPTIONS = [15, 30, 60, 120].map((minutes) => ({
  value: minutes,
  label: formatDuration(minutes),
}));

interface TripFormViewProps {
  trip: Trip;
  vehicle: Vehicle;
  onChange: (trip: Trip) => void;
  onSubmit: () => void;
}

export function TripFormView({ trip, vehicle, onChange, onSubmit }: TripFormViewProps): ReactNode {
  const t = useTranslation();
  const { formatQuantity } = useFormatters();
  const navigation = useNavigation();
  return (
    <ScreenBody gap="lg" footer={<Button label={t('trips.form.submit')} onPress={onSubmit} />}>
      <Headline title={t('trips.form.title')} message={t('trips.form.pitch')} />
      <TripRouteCard trip={trip} onReverse={() => onChange(reverseTrip(trip))} />
      <Row wrap gap="md" align="flex-start">
        <Column style={styles.dateField}>
          <DateField
            label={t('trips.form.date')}
            value={trip.date}
            onChange={(date) => onChange({ ...trip, date })}
          />
        </Column>
        <Column style={styles.timeField}>
          <DepartureField
            value={trip.departureTime}
            onChange={(departureTime) => onChange({ ...trip, departureTime })}
          />
        </Column>
      </Row>
      <Field label={t('trips.form.detour')} hint={t('trips.form.detourHint')}>
        <ChoiceGrid
          label={t('trips.form.detour')}
          options={DETOUR_OPTIONS}
          value={trip.maxDetourMinutes}
          onChange={(maxDetourMinutes) => onChange({ ...trip, maxDetourMinutes })}
        />
      </Field>
      <PickerField
        icon="truck"
        label={t('trips.form.vehicle')}
        placeholder={t('search.vehicle.add')}
        valueText={[
          t(`common.vehicles.${vehicle.type}`),
          formatQuantity(vehicle.maxVolumeM3, 'm³'),
          formatQuantity(vehicle.maxLoadKg, 'kg'),
        ].join(' · ')}
        onPress={() => navigation.navigate('Vehicle')}
      />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  dateField: { flexGrow: 3, flexBasis: 190 },
  timeField: { flexGrow: 1, flexBasis: 130 },
});
